import { i18n } from '../../i18n';
import type { Notification } from '../../types/notification';
import type { LocalNotification } from '../../types/services/alertNotifier';

export function describeAlertCount(alerts: Notification[]): string {
  const key = alerts.every(alert => alert.security) ? 'newSecurityAlerts' : 'newAlerts';
  return i18n.t(`alerts:${key}`, { count: alerts.length });
}

/** One notification for all of `items`, or null when there is none. */
export function createLocalNotification(
  channelId: LocalNotification['channel']['id'],
  items: Notification[],
  hidesContent: boolean,
): LocalNotification | null {
  const [firstItem] = items;
  if (!firstItem) {
    return null;
  }
  const item = i18n.t('alerts:item', { repo: firstItem.repo, title: firstItem.title });
  const content =
    items.length === 1
      ? item
      : i18n.t('alerts:itemAndOthers', { item, otherCount: items.length - 1 });
  return {
    channel: { id: channelId, name: i18n.t(`alerts:channels.${channelId}`) },
    title:
      channelId === 'alerts'
        ? describeAlertCount(items)
        : i18n.t('alerts:newRequests', { count: items.length }),
    body: hidesContent ? i18n.t('alerts:lockedBody') : content,
    threadIds: items.map(({ id }) => id),
  };
}
