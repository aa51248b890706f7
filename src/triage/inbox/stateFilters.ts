import type { Notification } from '../../types/notification';
import { isArchivedByUser } from '../threads/threadState';

export const STATE_FILTERS = ['active', 'snoozed', 'muted', 'archived', 'collapsed'] as const;
export type StateFilter = (typeof STATE_FILTERS)[number];

/** The one filter that lists `notification`. */
export function getStateFilter({
  archived,
  snoozedUntil,
  muted,
  collapsed,
}: Notification): StateFilter {
  if (archived) {
    return 'archived';
  }
  if (snoozedUntil !== null) {
    return 'snoozed';
  }
  if (muted) {
    return 'muted';
  }
  return collapsed ? 'collapsed' : 'active';
}

/** True when `notification` would be in Active without the rules. */
export function isHiddenByRule(notification: Notification): boolean {
  const { archived, collapsed, manualMuted, muted, snoozedUntil } = notification;
  return (
    (archived || muted || collapsed) &&
    !isArchivedByUser(notification) &&
    !manualMuted &&
    snoozedUntil === null
  );
}
