import type { Unsubscribe } from './platform';

export interface LocalNotification {
  channel: { id: 'alerts' | 'requests'; name: string };
  title: string;
  body: string;
  /** The threads that a press opens. */
  threadIds: string[];
}

export interface AlertNotifier {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the delivered notifications and the badge. */
  clearNotifications(): Promise<void>;
  /** A press from before the subscription, such as the one that launched the app, is delivered too. */
  subscribeToPresses(listener: (threadIds: string[]) => void): Unsubscribe;
}
