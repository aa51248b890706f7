import { compact } from 'es-toolkit';
import type { SyncContext } from '../../sync/SyncContext';
import { updateThreads } from '../../sync/updateThreads';
import { endMuteAndSnooze } from '../../triage/threads/manualChanges';
import { getStateFilter } from '../../triage/inbox/stateFilters';
import type { Notification } from '../../types/notification';
import { alertsRaised } from '../inbox/inboxViewSlice';
import { selectNotifications } from '../threads/notificationSelectors';
import type { AppThunk } from '../types';
import { createLocalNotification } from './createLocalNotification';

/** Announces the alerts and human requests that are new. Each is stored as announced first, so none repeats. */
export function announceNewItems(): AppThunk {
  return async (dispatch, getState, { services, session }) => {
    if (!session) {
      return;
    }
    const { alertNotifier, appState } = services;
    const { settings, sync } = getState();
    const notifications = selectNotifications(getState());
    const backlogUntil = sync.backlogUntil ?? Infinity;
    const alerts = await recordNewAlerts(session.context, notifications);
    const requests = await recordNewRequests(session.context, notifications, backlogUntil);
    if (session.context.signal.aborted) {
      return;
    }

    const isActive = appState.getStatus() === 'active';
    const localNotifications = compact([
      createLocalNotification(
        'alerts',
        alerts.filter(alert => alert.updatedAt > backlogUntil),
        settings.lockEnabled,
      ),
      settings.notifiesHumanRequests &&
        !isActive &&
        createLocalNotification('requests', requests, settings.lockEnabled),
    ]);
    // The system can refuse a notification. The items are in the Inbox regardless.
    const showNotifications = (): Promise<unknown> =>
      Promise.allSettled(
        localNotifications.map(notification => alertNotifier.showNotification(notification)),
      );

    if (alerts.length > 0) {
      dispatch(alertsRaised(alerts.map(({ id }) => id)));
    }
    if (alerts.length > 0 && isActive) {
      // The permission prompt appears over the alert banner, and must not block the sync.
      void alertNotifier.requestPermission().then(showNotifications, showNotifications);
    } else {
      await showNotifications();
    }
  };
}

/** Stores each new alert as raised, ends its mute and snooze, and resolves with those alerts. */
async function recordNewAlerts(
  context: SyncContext,
  notifications: Notification[],
): Promise<Notification[]> {
  const alerts = notifications.filter(
    ({ alert, isAlertRaised, archived }) => alert && !isAlertRaised && !archived,
  );
  await updateThreads(
    context,
    alerts.map(({ id }) => ({
      threadId: id,
      applyTo: thread => ({ ...endMuteAndSnooze(thread), isAlertRaised: true }),
    })),
  );
  return alerts;
}

/** Stores each new request as announced, and resolves with those that are unread in Active. */
async function recordNewRequests(
  context: SyncContext,
  notifications: Notification[],
  backlogUntil: number,
): Promise<Notification[]> {
  const getRequestTime = (notification: Notification): number =>
    notification.pendingHumanRequests[0]?.createdAt ?? 0;
  const requests = notifications.filter(
    notification =>
      getRequestTime(notification) > Math.max(backlogUntil, notification.requestsAnnouncedUntil),
  );
  await updateThreads(
    context,
    requests.map(request => ({
      threadId: request.id,
      applyTo: thread => ({ ...thread, requestsAnnouncedUntil: getRequestTime(request) }),
    })),
  );
  return requests.filter(request => !request.read && getStateFilter(request) === 'active');
}
