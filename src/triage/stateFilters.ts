import type { Notification } from '../types/notification';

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
