import { subDays } from 'date-fns/subDays';
import { partition } from 'es-toolkit';
import type { Notification } from '../../types/notification';

export type SectionName = 'alerts' | 'today' | 'yesterday' | 'lastWeek' | 'older';

/** A section's name, or one of the notifications that follow it. */
export type InboxEntry = SectionName | Notification;

/**
 * Pins the alerts first and groups the rest by day. `notifications` must be sorted newest first.
 * `todayStart` is the last local midnight.
 */
export function groupIntoSections(notifications: Notification[], todayStart: number): InboxEntry[] {
  const yesterdayStart = subDays(todayStart, 1).getTime();
  const weekStart = subDays(todayStart, 7).getTime();
  const getSectionName = ({ updatedAt }: Notification): SectionName => {
    if (updatedAt >= yesterdayStart) {
      return updatedAt >= todayStart ? 'today' : 'yesterday';
    }
    return updatedAt >= weekStart ? 'lastWeek' : 'older';
  };

  const [alerts, otherNotifications] = partition(notifications, ({ alert }) => alert);
  const entries: InboxEntry[] = alerts.length > 0 ? ['alerts', ...alerts] : [];
  let currentSectionName: SectionName | undefined;
  for (const notification of otherNotifications) {
    const sectionName = getSectionName(notification);
    if (sectionName !== currentSectionName) {
      currentSectionName = sectionName;
      entries.push(sectionName);
    }
    entries.push(notification);
  }
  return entries;
}
