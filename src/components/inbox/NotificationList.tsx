import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useRowAnimation } from '../../hooks/useRowAnimation';
import { formatAge, formatClockTime } from '../../i18n/formatTime';
import { selectInboxEntries, selectIsSelecting } from '../../store/inbox/inboxSelectors';
import { selectionToggled } from '../../store/inbox/inboxViewSlice';
import { refreshInbox } from '../../store/sync/refreshInbox';
import { space } from '../../theme';
import type { InboxEntry } from '../../triage/inbox/groupIntoSections';
import type { Notification } from '../../types/notification';
import { useToggleRequests } from '../toggles/useToggleRequests';
import { SectionCaption } from '../ui/SectionCaption';
import { AnimatedCell, IsCellAnimatedContext } from './AnimatedCell';
import { EmptyList } from './EmptyList';
import { ListFooter } from './ListFooter';
import { NotificationRow } from './NotificationRow';

export function NotificationList({
  onOpen,
}: {
  onOpen(notification: Notification): void;
}): ReactElement {
  const { t } = useTranslation('inbox');
  const dispatch = useAppDispatch();

  const listRef = useRef<FlashListRef<InboxEntry>>(null);
  const [swipedThreadId, setSwipedThreadId] = useState<string | null>(null);
  const rowAnimation = useRowAnimation(listRef);
  const { requestToggle, snoozeSheet } = useToggleRequests(rowAnimation.startAnimation);
  // Reanimated registers a transition after the commit, so the cells need it before the toggle.
  const isCellAnimated = swipedThreadId !== null || snoozeSheet !== null || rowAnimation.isRunning;
  const isRefreshing = useAppSelector(state => state.sync.isRefreshing);
  const search = useAppSelector(state => state.inboxView.search);
  const selection = useAppSelector(state =>
    selectIsSelecting(state) ? state.inboxView.selection : null,
  );
  const now = useCurrentTime();
  const todayStart = startOfDay(now).getTime();
  const entries = useAppSelector(state => selectInboxEntries(state, todayStart));

  useEffect(() => listRef.current?.scrollToTop(), [search]);

  const toggleSelection = useCallback(
    (notification: Notification) => {
      Keyboard.dismiss();
      setSwipedThreadId(null);
      dispatch(selectionToggled(notification));
    },
    [dispatch],
  );

  const renderEntry: ListRenderItem<InboxEntry> = ({ item, index }) =>
    typeof item === 'string' ? (
      <SectionCaption title={t(`sections.${item}`)} />
    ) : (
      <NotificationRow
        notification={item}
        ageText={formatAge(item.updatedAt, now)}
        snoozeTimeText={
          item.snoozedUntil === null || item.archived
            ? null
            : formatClockTime(item.snoozedUntil, now)
        }
        isSelected={selection ? selection[item.id] === item.updatedAt : undefined}
        isFirstInSection={typeof entries[index - 1] !== 'object'}
        isLastInSection={typeof entries[index + 1] !== 'object'}
        isSwipedOpen={item.id === swipedThreadId}
        onOpen={onOpen}
        onSelect={toggleSelection}
        onSwipedRowChange={setSwipedThreadId}
        onToggle={requestToggle}
      />
    );

  const refreshControl = useRefreshControl(isRefreshing, () => dispatch(refreshInbox()));

  if (entries.length === 0) {
    return (
      <ScrollView
        testID="inbox-list"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.empty]}
      >
        <EmptyList />
      </ScrollView>
    );
  }
  return (
    <IsCellAnimatedContext value={isCellAnimated}>
      <FlashList
        ref={listRef}
        testID="inbox-list"
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        getItemType={getEntryType}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
        refreshControl={refreshControl}
        CellRendererComponent={AnimatedCell}
        ListFooterComponent={ListFooter}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => setSwipedThreadId(null)}
        contentContainerStyle={styles.content}
      />
      {snoozeSheet}
    </IsCellAnimatedContext>
  );
}

function getEntryKey(entry: InboxEntry): string {
  return typeof entry === 'string' ? entry : entry.id;
}

function getEntryType(entry: InboxEntry): string {
  return typeof entry === 'string' ? 'caption' : 'row';
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space[16] },
  empty: { flexGrow: 1 },
});
