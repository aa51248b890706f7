import { subDays } from 'date-fns/subDays';
import type { Notification } from '../types/notification';

export type SectionName = 'today' | 'yesterday' | 'lastWeek' | 'older';

/** A section's name, or one of the notifications that follow it. */
export type InboxEntry = SectionName | Notification;

/** `notifications` must be sorted newest first. `todayStart` is the last local midnight. */
export function groupIntoSections(notifications: Notification[], todayStart: number): InboxEntry[] {
  const yesterdayStart = subDays(todayStart, 1).getTime();
  const weekStart = subDays(todayStart, 7).getTime();
  const getSectionName = ({ updatedAt }: Notification): SectionName => {
    if (updatedAt >= yesterdayStart) {
      return updatedAt >= todayStart ? 'today' : 'yesterday';
    }
    return updatedAt >= weekStart ? 'lastWeek' : 'older';
  };

  const entries: InboxEntry[] = [];
  let currentSectionName: SectionName | undefined;
  for (const notification of notifications) {
    const sectionName = getSectionName(notification);
    if (sectionName !== currentSectionName) {
      currentSectionName = sectionName;
      entries.push(sectionName);
    }
    entries.push(notification);
  }
  return entries;
}
