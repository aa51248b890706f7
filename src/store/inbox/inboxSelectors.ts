import { groupIntoSections } from '../../triage/inbox/groupIntoSections';
import { searchNotifications } from '../../triage/inbox/searchNotifications';
import { getStateFilter, isHiddenByRule } from '../../triage/inbox/stateFilters';
import type { Lane } from '../../types/actor';
import type { Notification } from '../../types/notification';
import { createLatestSelector } from '../createLatestSelector';
import { selectNotifications } from '../threads/notificationSelectors';
import type { RootState } from '../types';
import type { InboxFilter } from './inboxViewSlice';

export const selectNotificationsByFilter = createLatestSelector(
  [selectNotifications],
  notifications => {
    const groups: Record<InboxFilter, Notification[]> = {
      active: [],
      snoozed: [],
      muted: [],
      archived: [],
      collapsed: [],
      cleared: [],
    };
    for (const notification of notifications) {
      groups[getStateFilter(notification)].push(notification);
      if (isHiddenByRule(notification)) {
        groups.cleared.push(notification);
      }
    }
    return groups;
  },
);

/** The current filter's notifications in every lane, before the search. */
export function selectFilteredNotifications(state: RootState): Notification[] {
  return selectNotificationsByFilter(state)[state.inboxView.filter];
}

export const selectNotificationsByLane = createLatestSelector(
  [selectFilteredNotifications, state => state.inboxView.search],
  (notifications, search) => {
    const groups: Record<Lane, Notification[]> = { humans: [], ai: [], bots: [] };
    for (const notification of search
      ? searchNotifications(notifications, search)
      : notifications) {
      groups[notification.lane].push(notification);
    }
    return groups;
  },
);

export function selectVisibleNotifications(state: RootState): Notification[] {
  return selectNotificationsByLane(state)[state.inboxView.lane];
}

/** The list's data. The second argument is the time of the last local midnight. */
export const selectInboxEntries = createLatestSelector(
  [selectVisibleNotifications, (_state, todayStart: number) => todayStart],
  groupIntoSections,
);

export const selectSelectedNotifications = createLatestSelector(
  [selectVisibleNotifications, state => state.inboxView.selection],
  (notifications, selection) =>
    notifications.filter(({ id, updatedAt }) => selection[id] === updatedAt),
);

export function selectIsSelecting(state: RootState): boolean {
  return selectSelectedNotifications(state).length > 0;
}

export const selectUnreadCounts = createLatestSelector(
  [selectNotificationsByFilter],
  ({ active }) => {
    const counts: Record<Lane, number> = { humans: 0, ai: 0, bots: 0 };
    for (const notification of active) {
      counts[notification.lane] += notification.read ? 0 : 1;
    }
    return counts;
  },
);

export const selectNewAlerts = createLatestSelector(
  [selectNotificationsByFilter, state => state.inboxView.newAlertIds],
  ({ active }, newAlertIds) => active.filter(({ alert, id }) => alert && newAlertIds.includes(id)),
);
