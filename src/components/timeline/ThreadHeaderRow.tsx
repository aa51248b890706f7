import Check from 'lucide-react-native/icons/check';
import FileCode from 'lucide-react-native/icons/file-code';
import ClockFading from 'lucide-react-native/icons/clock-fading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ThreadHeaderItem } from '../../types/timeline';
import { DiffHunk } from '../markdown/DiffHunk';
import { Chip } from '../ui/Chip';
import { Hairline } from '../ui/Hairline';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { RowHeader } from './RowHeader';

interface ThreadHeaderRowProps {
  item: ThreadHeaderItem;
  onToggle(): void;
}

export function ThreadHeaderRow({ item, onToggle }: ThreadHeaderRowProps): ReactElement {
  const { t } = useTranslation('conversation');
  const { thread, expansion, isNew } = item;
  return (
    <>
      <RowHeader expansion={expansion} onToggle={onToggle}>
        <Icon icon={FileCode} size={16} />
        <View style={styles.summary}>
          <Label variant="code" color="labelSecondary" numberOfLines={1} ellipsizeMode="head">
            {thread.path}
          </Label>
          {expansion !== 'fixed' && (
            <View style={styles.chips}>
              {thread.isResolved && <Chip icon={Check} color="green" label={t('chips.resolved')} />}
              {thread.isOutdated && (
                <Chip icon={ClockFading} color="orange" label={t('chips.outdated')} />
              )}
              {isNew && <Chip color="blue" label={t('chips.new')} />}
              <Label variant="footnote" color="labelSecondary">
                {t('comments', { count: thread.comments.length })}
              </Label>
            </View>
          )}
        </View>
      </RowHeader>
      {expansion !== 'collapsed' && thread.diffHunk !== '' && (
        <>
          <Hairline />
          <DiffHunk hunk={thread.diffHunk} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
