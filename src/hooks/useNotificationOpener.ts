import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';
import { alertsViewed, viewChanged } from '../store/inbox/inboxViewSlice';
import { selectIsLocked } from '../store/lock/lockSlice';
import { selectNotification } from '../store/threads/notificationSelectors';
import type { RootState } from '../store/types';
import type { Notification } from '../types/notification';
import { useAppSelector } from './storeHooks';
import { useServices } from './useServices';

interface NotificationOpener {
  /** Opens a pull request's conversation, or the summary sheet of any other subject. */
  openNotification(notification: Notification): void;
  /** Shows the lane of announced threads, and opens the thread when there is only one. */
  revealThreads(threadIds: string[]): void;
  summaryNotification: Notification | undefined;
  closeSummary(): void;
}

/** Opens threads from the list, from the alert banner and from pressed local notifications. */
export function useNotificationOpener(): NotificationOpener {
  const { alertNotifier } = useServices();
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const isLocked = useAppSelector(selectIsLocked);
  const [summaryThreadId, setSummaryThreadId] = useState<string | null>(null);
  const summaryNotification = useAppSelector(state => selectNotification(state, summaryThreadId));

  const openNotification = useCallback(
    ({ id, subjectType, subjectNumber }: Notification) => {
      Keyboard.dismiss();
      store.dispatch(alertsViewed([id]));
      if (subjectType === 'PullRequest' && subjectNumber !== null) {
        navigation.navigate('Conversation', { threadId: id });
      } else {
        setSummaryThreadId(id);
      }
    },
    [navigation, store],
  );

  const revealThreads = useCallback(
    (threadIds: string[]) => {
      const firstNotification = selectNotification(store.getState(), threadIds[0] ?? null);
      if (!firstNotification) {
        return;
      }
      setSummaryThreadId(null);
      navigation.navigate('Inbox', undefined, { pop: true });
      store.dispatch(alertsViewed(threadIds));
      store.dispatch(viewChanged({ lane: firstNotification.lane, filter: 'active', search: null }));
      if (threadIds.length === 1) {
        openNotification(firstNotification);
      }
    },
    [navigation, openNotification, store],
  );

  // The notifier buffers a press until the unlock, so that nothing is opened or marked read before it.
  useEffect(
    () => (isLocked ? undefined : alertNotifier.subscribeToPresses(revealThreads)),
    [alertNotifier, isLocked, revealThreads],
  );

  return {
    openNotification,
    revealThreads,
    summaryNotification,
    closeSummary: () => setSummaryThreadId(null),
  };
}
