import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SsoBanner } from '../components/account/SsoBanner';
import { AlertBanner } from '../components/alerts/AlertBanner';
import { ExplanationSheet } from '../components/explanation/ExplanationSheet';
import { InboxHeader } from '../components/inbox/InboxHeader';
import { LaneTabs } from '../components/inbox/LaneTabs';
import { MarkDoneBanner } from '../components/inbox/MarkDoneBanner';
import { NotificationList } from '../components/inbox/NotificationList';
import { PendingChangesPill } from '../components/inbox/PendingChangesPill';
import { QuickFilters } from '../components/inbox/QuickFilters';
import { SearchHeader } from '../components/inbox/SearchHeader';
import { SelectionHeader } from '../components/inbox/SelectionHeader';
import { SummarySheet } from '../components/inbox/SummarySheet';
import { SyncBanner } from '../components/inbox/SyncBanner';
import { ToggleBar } from '../components/toggles/ToggleBar';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useBackButton } from '../hooks/useBackButton';
import { useNotificationOpener } from '../hooks/useNotificationOpener';
import { selectIsSelecting, selectSelectedNotifications } from '../store/inbox/inboxSelectors';
import { selectionReplaced, viewChanged } from '../store/inbox/inboxViewSlice';
import { space } from '../theme';

export function InboxScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { lane, filter, search } = useAppSelector(state => state.inboxView);
  const selection = useAppSelector(state =>
    selectIsSelecting(state) ? selectSelectedNotifications(state) : null,
  );
  const { openNotification, revealThreads, summaryNotification, closeSummary } =
    useNotificationOpener();
  const [explainedThreadId, setExplainedThreadId] = useState<string | null>(null);

  const closeSelection = useCallback(() => dispatch(selectionReplaced([])), [dispatch]);
  const closeSearch = useCallback(() => dispatch(viewChanged({ search: null })), [dispatch]);
  useBackButton(
    useIsFocused() && (selection !== null || search !== null),
    selection ? closeSelection : closeSearch,
  );

  return (
    <ScreenLayout>
      {selection && <SelectionHeader onExplain={setExplainedThreadId} onClose={closeSelection} />}
      {!selection &&
        (search ? <SearchHeader search={search} onClose={closeSearch} /> : <InboxHeader />)}
      {search && <QuickFilters search={search} />}
      <View style={styles.controls}>
        <LaneTabs />
        <AlertBanner onView={revealThreads} />
        <SyncBanner />
        <SsoBanner />
        {filter !== 'active' && <MarkDoneBanner />}
      </View>
      <NotificationList key={`${lane} ${filter}`} onOpen={openNotification} />
      {selection ? (
        <ToggleBar notifications={selection} onToggle={closeSelection} />
      ) : (
        <PendingChangesPill />
      )}
      {summaryNotification && (
        <SummarySheet
          notification={summaryNotification}
          onExplain={setExplainedThreadId}
          onClose={closeSummary}
        />
      )}
      {explainedThreadId !== null && (
        <ExplanationSheet threadId={explainedThreadId} onClose={() => setExplainedThreadId(null)} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space[8], paddingHorizontal: space[16], paddingBottom: space[4] },
});
