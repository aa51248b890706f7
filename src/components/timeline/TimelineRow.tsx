import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, space, usePalette } from '../../theme';
import type { TimelineItem } from '../../types/timeline';
import { Hairline } from '../ui/Hairline';
import { PostRow } from './PostRow';
import { ThreadHeaderRow } from './ThreadHeaderRow';

interface TimelineRowProps {
  item: TimelineItem;
  repo: string;
  isFirstInCard: boolean;
  isLastInCard: boolean;
  onToggle(item: TimelineItem): void;
}

function TimelineRowView({
  item,
  repo,
  isFirstInCard,
  isLastInCard,
  onToggle,
}: TimelineRowProps): ReactElement {
  const palette = usePalette();
  const handleToggle = (): void => onToggle(item);
  return (
    <View
      testID="timeline-row"
      style={[
        styles.row,
        { backgroundColor: palette.cardBackground },
        isFirstInCard && styles.firstRow,
        isLastInCard && styles.lastRow,
      ]}
    >
      {!isFirstInCard && <Hairline />}
      {item.type === 'post' ? (
        <PostRow item={item} repo={repo} onToggle={handleToggle} />
      ) : (
        <ThreadHeaderRow item={item} onToggle={handleToggle} />
      )}
    </View>
  );
}

export const TimelineRow = memo(TimelineRowView);

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: cornerRadius.card, borderTopRightRadius: cornerRadius.card },
  lastRow: {
    marginBottom: space[12],
    borderBottomLeftRadius: cornerRadius.card,
    borderBottomRightRadius: cornerRadius.card,
  },
});
