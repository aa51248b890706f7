import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
  type ViewToken,
} from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { space } from '../../theme';
import type { TimelineItem } from '../../types/timeline';
import { JumpButton } from './JumpButton';
import { TimelineRow } from './TimelineRow';

/** A row is viewable when it is fully on the screen, or covers 15% of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 0 };

interface TimelineListProps {
  items: TimelineItem[];
  repo: string;
  header: ReactElement;
  footer: ReactElement | null;
  isRefreshing: boolean;
  onRefresh(): void;
  onToggle(item: TimelineItem): void;
}

/** The virtualized timeline, with a control that jumps to the first new item below the viewport. */
export function TimelineList({
  items,
  repo,
  header,
  footer,
  isRefreshing,
  onRefresh,
  onToggle,
}: TimelineListProps): ReactElement {
  const refreshControl = useRefreshControl(isRefreshing, onRefresh);
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [lastViewableIndex, setLastViewableIndex] = useState(-1);
  const newIndexes = useMemo(
    () => items.flatMap((item, index) => (item.isNew ? index : [])),
    [items],
  );
  const remainingNewIndexes = newIndexes.filter(index => index > lastViewableIndex);
  // The control would only cover the text while the user reads through consecutive new items.
  const jumpIndex = items[lastViewableIndex]?.isNew ? undefined : remainingNewIndexes[0];

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<TimelineItem>[] }) =>
      setLastViewableIndex(viewableItems.at(-1)?.index ?? -1),
    [],
  );
  const renderItem = useCallback<ListRenderItem<TimelineItem>>(
    ({ item, index }) => (
      <TimelineRow
        item={item}
        repo={repo}
        isFirstInCard={items[index - 1]?.cardId !== item.cardId}
        isLastInCard={items[index + 1]?.cardId !== item.cardId}
        onToggle={onToggle}
      />
    ),
    [items, onToggle, repo],
  );

  function scrollToItem(index: number): void {
    // An animation would measure the intermediate rows, which changes the offset of `index`.
    void listRef.current?.scrollToIndex({ index, viewOffset: -space[12], animated: false });
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="timeline-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {jumpIndex !== undefined && (
        <JumpButton newCount={remainingNewIndexes.length} onPress={() => scrollToItem(jumpIndex)} />
      )}
    </View>
  );
}

function getItemKey(item: TimelineItem): string {
  return item.id;
}

function getItemType({ type, expansion }: TimelineItem): string {
  return expansion === 'fixed' ? type : `collapsible ${type}`;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: space[16], paddingBottom: space[16] },
});
