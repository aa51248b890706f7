import { compileRules } from '../../rules/compileRules';
import { classifyThread } from '../../triage/classifyThread';
import type { Notification } from '../../types/notification';
import type { Thread } from '../../types/thread';
import { createLatestSelector } from '../createLatestSelector';
import type { RootState } from '../types';

/** Classifies each thread object once, so a toggle reclassifies one thread. */
const selectClassifier = createLatestSelector(
  [state => state.actorLists, state => state.rules],
  (actorLists, rules) => {
    const compiledRules = compileRules(rules);
    const notifications = new WeakMap<Thread, Notification>();
    return (thread: Thread): Notification => {
      let notification = notifications.get(thread);
      if (!notification) {
        notification = classifyThread(thread, actorLists, compiledRules);
        notifications.set(thread, notification);
      }
      return notification;
    };
  },
);

/** Every cached notification, newest first. */
export const selectNotifications = createLatestSelector(
  [state => state.threads, selectClassifier],
  (threads, classify) => threads.map(classify),
);

export function selectNotification(
  state: RootState,
  threadId: string | null,
): Notification | undefined {
  return threadId === null
    ? undefined
    : selectNotifications(state).find(notification => notification.id === threadId);
}
