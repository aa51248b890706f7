import { useSyncExternalStore, type ReactElement } from 'react';
import type { LocalNotification } from '../../src/types/services/alertNotifier';
import type { FakeDevice } from '../services/FakeDevice';

/** Stands in for the phone's notification center. */
export function DeliveredNotifications({ device }: { device: FakeDevice }): ReactElement {
  const { alertNotifier, appStatus } = device;
  const notifications = useSyncExternalStore(
    alertNotifier.delivered.subscribe,
    alertNotifier.delivered.get,
  );

  function openNotification(notification: LocalNotification): void {
    appStatus.set('active');
    alertNotifier.pressNotification(notification);
  }

  return (
    <>
      {notifications.length > 0 && <h2>Notifications</h2>}
      {notifications.map((notification, index) => (
        <button key={index} onClick={() => openNotification(notification)}>
          {notification.title}: {notification.body}
        </button>
      ))}
    </>
  );
}
