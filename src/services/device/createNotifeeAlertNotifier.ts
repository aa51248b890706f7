import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import type { AlertNotifier } from '../../types/services/alertNotifier';
import { PressRelay } from '../PressRelay';

/** Must be called while the bundle loads, because notifee requires its background handler by then. */
export function createNotifeeAlertNotifier(): AlertNotifier {
  const pressRelay = new PressRelay();
  const pressedIds = new Set<Notification['id']>();

  // Android can report one press both as an event and as the initial notification.
  function reportPress(notification: Notification | undefined): void {
    const threadIds = notification?.data?.threadIds;
    if (typeof threadIds === 'string' && !pressedIds.has(notification?.id)) {
      pressedIds.add(notification?.id);
      pressRelay.reportPress(threadIds.split(','));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    openSystemSettings: () => Linking.openSettings(),
    async showNotification({ channel, title, body, threadIds }) {
      const channelId = await notifee.createChannel({
        ...channel,
        importance: AndroidImportance.HIGH,
        visibility: AndroidVisibility.PRIVATE,
      });
      // Android renders a notification's text as HTML.
      const formatText = (text: string): string =>
        Platform.OS === 'android' ? escape(text) : text;
      await notifee.displayNotification({
        title: formatText(title),
        body: formatText(body),
        data: { threadIds: threadIds.join(',') },
        android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
        ios: { sound: 'default', threadId: channel.id },
      });
    },
    setBadgeCount: count => notifee.setBadgeCount(count),
    async clearNotifications() {
      await notifee.cancelAllNotifications();
      await notifee.setBadgeCount(0);
    },
    subscribeToPresses(listener) {
      // On iOS, the press that launches the app arrives as an event.
      if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
      }
      return pressRelay.subscribe(listener);
    },
  };
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}
