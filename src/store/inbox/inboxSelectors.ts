import type { Lane } from '../../types/actor';
import { createLatestSelector } from '../createLatestSelector';
import { selectNotifications } from '../threads/notificationSelectors';

const selectActiveNotifications = createLatestSelector([selectNotifications], notifications =>
  notifications.filter(notification => !notification.archived),
);

export const selectVisibleNotifications = createLatestSelector(
  [selectActiveNotifications, state => state.inboxView.lane],
  (notifications, lane) => notifications.filter(notification => notification.lane === lane),
);

export const selectUnreadCounts = createLatestSelector(
  [selectActiveNotifications],
  notifications => {
    const counts: Record<Lane, number> = { humans: 0, ai: 0, bots: 0 };
    for (const notification of notifications) {
      counts[notification.lane] += notification.read ? 0 : 1;
    }
    return counts;
  },
);
