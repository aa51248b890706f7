import { PressRelay } from '../../src/services/PressRelay';
import type { AlertNotifier, LocalNotification } from '../../src/types/services/alertNotifier';
import type { Unsubscribe } from '../../src/types/services/platform';
import { ObservableValue } from './ObservableValue';

export class RecordingAlertNotifier implements AlertNotifier {
  readonly delivered = new ObservableValue<LocalNotification[]>([]);
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  badgeCount = 0;
  private readonly pressRelay = new PressRelay();

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.hasPermission();
  }

  async openSystemSettings(): Promise<void> {}

  /** Records every call, whatever the permission is. */
  async showNotification(notification: LocalNotification): Promise<void> {
    this.delivered.set([...this.delivered.get(), notification]);
  }

  async setBadgeCount(count: number): Promise<void> {
    this.badgeCount = count;
  }

  async clearNotifications(): Promise<void> {
    this.delivered.set([]);
    this.badgeCount = 0;
  }

  subscribeToPresses(listener: (threadIds: string[]) => void): Unsubscribe {
    return this.pressRelay.subscribe(listener);
  }

  pressNotification(notification: LocalNotification): void {
    this.delivered.set(this.delivered.get().filter(candidate => candidate !== notification));
    this.pressRelay.reportPress(notification.threadIds);
  }

  removeAllListeners(): void {
    this.pressRelay.unsubscribe();
  }
}
