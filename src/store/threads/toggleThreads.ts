import { i18n } from '../../i18n';
import { formatClockTime } from '../../i18n/formatTime';
import { readThreadsById } from '../../services/database/threadRepository';
import { applyManualChange, createManualChanges } from '../../triage/threads/manualChanges';
import type { ManualChange, Toggle } from '../../types/toggle';
import { showSaveFailure, showToast } from '../toast/toastThunks';
import type { AppThunk } from '../types';
import { selectNotification, selectNotifications } from './notificationSelectors';
import { threadsChanged } from './threadsSlice';

/** Applies `toggle` to the threads at once, then stores it in one transaction with one Undo. */
export function toggleThreads(threadIds: string[], toggle: Toggle): AppThunk {
  return (dispatch, getState, { services }) => {
    const targetIds = new Set(threadIds);
    const changePairs = selectNotifications(getState())
      .filter(({ id }) => targetIds.has(id))
      .map(notification => createManualChanges(notification, toggle));
    const { name } = toggle;
    const count = changePairs.length;

    services.haptics.playToggleFeedback();
    // One row's unread dot is its own confirmation.
    if (count > 1 || (name !== 'read' && name !== 'unread')) {
      const time = name === 'snooze' ? formatClockTime(toggle.until, services.clock.getTime()) : '';
      const kind = name === 'archive' || name === 'mute' || name === 'snooze' ? name : 'success';
      const undo = saveManualChanges(changePairs.map(pair => pair.undoChange));
      dispatch(showToast(kind, i18n.t(`toggles:confirmations.${name}`, { count, time }), undo));
    }
    return dispatch(saveManualChanges(changePairs.map(pair => pair.change)));
  };
}

/** Marks a thread read because the user opened it, so without haptics or a toast. */
export function markThreadOpened(threadId: string): AppThunk {
  return async (dispatch, getState) => {
    const notification = selectNotification(getState(), threadId);
    if (notification && !notification.read) {
      const { change } = createManualChanges(notification, { name: 'read' });
      await dispatch(saveManualChanges([change]));
    }
  };
}

function saveManualChanges(changes: ManualChange[]): AppThunk {
  return async (dispatch, getState, { services, session }) => {
    const changesByThreadId = new Map(changes.map(change => [change.threadId, change]));
    const previousThreads = getState().threads.filter(thread => changesByThreadId.has(thread.id));
    dispatch(
      threadsChanged(
        previousThreads.map(thread => {
          const change = changesByThreadId.get(thread.id);
          return change ? applyManualChange(thread, change) : thread;
        }),
      ),
    );
    try {
      await session?.saveManualChanges(changes);
    } catch {
      // `previousThreads` can hold an earlier toggle that failed too, so the stored rows come first.
      const storedThreads = await readThreadsById(services.database, [
        ...changesByThreadId.keys(),
      ]).catch(() => previousThreads);
      dispatch(threadsChanged([...storedThreads.values()]));
      dispatch(showSaveFailure());
    }
  };
}
