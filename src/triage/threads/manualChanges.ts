import type { Notification } from '../../types/notification';
import type { ManualState, Thread } from '../../types/thread';
import type { ManualChange, Toggle } from '../../types/toggle';
import { getLastRequestTime, hasNewActivity, isArchivedByUser } from './threadState';

const MANUAL_FIELDS: (keyof ManualState)[] = [
  'manualRead',
  'manualMuted',
  'manualArchived',
  'snoozedUntil',
  'wasSnoozed',
  'ignoresRemoteDone',
];

/** The change that `toggle` makes to `notification`, and the change that undoes it. */
export function createManualChanges(
  notification: Notification,
  toggle: Toggle,
): { change: ManualChange; undoChange: ManualChange } {
  const state = getToggledState(notification, toggle);
  const previousState = Object.fromEntries(
    MANUAL_FIELDS.filter(field => field in state).map(field => [field, notification[field]]),
  );
  const target = {
    threadId: notification.id,
    seenUpdatedAt: notification.updatedAt,
    isAlertSeen: notification.alert,
  };
  return { change: { ...target, state }, undoChange: { ...target, state: previousState } };
}

/** Ignores a read or an archive of unseen activity, and a mute of an unseen request. */
export function applyManualChange(
  thread: Thread,
  { seenUpdatedAt, isAlertSeen, state }: ManualChange,
): Thread {
  const isDismissal = state.manualRead === true || state.manualArchived === true;
  const dismissesUnseenActivity =
    isDismissal && hasNewActivity({ updatedAt: seenUpdatedAt }, thread);
  const lastRequestAt = getLastRequestTime(thread);
  const mutesUnseenRequest =
    state.manualMuted === true && Math.min(lastRequestAt, thread.updatedAt) > seenUpdatedAt;
  return dismissesUnseenActivity || mutesUnseenRequest
    ? thread
    : { ...thread, ...state, isAlertRaised: thread.isAlertRaised || isAlertSeen };
}

function getToggledState(thread: Thread, toggle: Toggle): Partial<ManualState> {
  const ignoresRemoteDone = thread.doneRemotely || thread.ignoresRemoteDone;
  switch (toggle.name) {
    case 'read':
    case 'unread':
      return { manualRead: toggle.name === 'read' };
    case 'mute':
    case 'unmute':
      return { manualMuted: toggle.name === 'mute' };
    case 'archive':
      return { manualArchived: true };
    case 'unarchive':
      return { manualArchived: false, ignoresRemoteDone };
    case 'snooze':
      return {
        snoozedUntil: toggle.until,
        wasSnoozed: true,
        // The thread has to return to Active, so a snooze ends an archive.
        ...(isArchivedByUser(thread) && { manualArchived: null, ignoresRemoteDone }),
      };
    case 'unsnooze':
      return { snoozedUntil: null };
  }
}

/** The effect of a new human request or a new alert. */
export function endMuteAndSnooze(thread: Thread): Thread {
  return {
    ...thread,
    manualMuted: thread.manualMuted === false ? false : null,
    snoozedUntil: null,
  };
}
