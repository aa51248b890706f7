import type { Middleware } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import type { Services } from '../../types/services';
import { selectUnreadCounts } from '../inbox/inboxSelectors';
import { sessionStarted } from '../session/sessionSlice';
import type { RootState } from '../types';

/**
 * Registers the background task for a session, and keeps the app icon's badge equal to the unread
 * count of Humans. The app works without either, so a refusal by the system is ignored.
 */
export function createSystemIntegrationMiddleware({
  alertNotifier,
  backgroundScheduler,
}: Services): Middleware<object, RootState> {
  let badgeCount = 0;
  return store => next => action => {
    const result = next(action);
    const isSessionStart = sessionStarted.match(action);
    if (isSessionStart) {
      backgroundScheduler.registerTask().catch(noop);
    }
    const unreadCount = selectUnreadCounts(store.getState()).humans;
    if (isSessionStart || unreadCount !== badgeCount) {
      badgeCount = unreadCount;
      alertNotifier.setBadgeCount(unreadCount).catch(noop);
    }
    return result;
  };
}
