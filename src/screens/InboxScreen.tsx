import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InboxHeader } from '../components/inbox/InboxHeader';
import { LaneTabs } from '../components/inbox/LaneTabs';
import { NotificationList } from '../components/inbox/NotificationList';
import { SummarySheet } from '../components/inbox/SummarySheet';
import { SyncBanner } from '../components/inbox/SyncBanner';
import { ScreenLayout } from '../components/ui/ScreenLayout';
import { useAppSelector } from '../hooks/storeHooks';
import { selectNotification } from '../store/threads/notificationSelectors';
import { space } from '../theme';
import type { Notification } from '../types/notification';

export function InboxScreen(): ReactElement {
  const { lane, stateFilter } = useAppSelector(state => state.inboxView);
  const [summaryThreadId, setSummaryThreadId] = useState<string | null>(null);
  const summaryNotification = useAppSelector(state => selectNotification(state, summaryThreadId));
  const navigation = useNavigation();
  const openNotification = useCallback(
    (notification: Notification) => {
      if (notification.subjectType === 'PullRequest' && notification.subjectNumber !== null) {
        navigation.navigate('Conversation', { threadId: notification.id });
      } else {
        setSummaryThreadId(notification.id);
      }
    },
    [navigation],
  );
  return (
    <ScreenLayout>
      <InboxHeader />
      <View style={styles.controls}>
        <LaneTabs />
        <SyncBanner />
      </View>
      <NotificationList key={`${lane} ${stateFilter}`} onOpen={openNotification} />
      {summaryNotification && (
        <SummarySheet notification={summaryNotification} onClose={() => setSummaryThreadId(null)} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space[8], paddingHorizontal: space[16], paddingBottom: space[4] },
});
