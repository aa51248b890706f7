import { getStateFilter, type StateFilter } from '../../triage/stateFilters';
import type { Lane } from '../../types/actor';
import type { Notification } from '../../types/notification';
import { createLatestSelector } from '../createLatestSelector';
import { selectNotifications } from '../threads/notificationSelectors';
import type { RootState } from '../types';

export const selectNotificationsByState = createLatestSelector(
  [selectNotifications],
  notifications => {
    const groups: Record<StateFilter, Notification[]> = {
      active: [],
      snoozed: [],
      muted: [],
      archived: [],
      collapsed: [],
    };
    for (const notification of notifications) {
      groups[getStateFilter(notification)].push(notification);
    }
    return groups;
  },
);

function selectFilteredNotifications(state: RootState): Notification[] {
  return selectNotificationsByState(state)[state.inboxView.stateFilter];
}

export const selectNotificationsByLane = createLatestSelector(
  [selectFilteredNotifications],
  notifications => {
    const groups: Record<Lane, Notification[]> = { humans: [], ai: [], bots: [] };
    for (const notification of notifications) {
      groups[notification.lane].push(notification);
    }
    return groups;
  },
);

export function selectVisibleNotifications(state: RootState): Notification[] {
  return selectNotificationsByLane(state)[state.inboxView.lane];
}

export const selectUnreadCounts = createLatestSelector(
  [selectNotificationsByState],
  ({ active }) => {
    const counts: Record<Lane, number> = { humans: 0, ai: 0, bots: 0 };
    for (const notification of active) {
      counts[notification.lane] += notification.read ? 0 : 1;
    }
    return counts;
  },
);
