import { hasNewActivity } from '../../triage/threads/threadState';
import type { Thread } from '../../types/thread';
import type { Mutation, MutationKind } from '../../types/toggle';

export const MANUAL_FIELD_BY_KIND = {
  read: 'manualRead',
  archive: 'manualArchived',
  mute: 'manualMuted',
  unmute: 'manualMuted',
} as const;

interface MutationPlan {
  thread: Thread;
  addedKinds: MutationKind[];
  canceledMutations: Mutation[];
}

/**
 * Derives the queue's changes from a thread's change, whether a toggle, an undo or a sync made it.
 * `queuedMutations` are those of this thread.
 */
export function planMutations(
  previous: Thread,
  current: Thread,
  queuedMutations: Mutation[],
): MutationPlan {
  const plan: MutationPlan = { thread: current, addedKinds: [], canceledMutations: [] };
  const findQueued = (kind: MutationKind): Mutation | undefined =>
    queuedMutations.findLast(mutation => mutation.kind === kind);
  const isNewActivity = hasNewActivity(previous, current);

  const queuedRead = findQueued('read');
  if (queuedRead && isNewActivity) {
    plan.canceledMutations.push(queuedRead);
  } else if (!queuedRead && current.manualRead && !previous.manualRead && current.unreadRemote) {
    plan.addedKinds.push('read');
  }

  if (current.manualArchived && !previous.manualArchived) {
    plan.addedKinds.push('archive');
  } else if (previous.manualArchived && !current.manualArchived) {
    const queuedArchive = findQueued('archive');
    if (queuedArchive) {
      plan.canceledMutations.push(queuedArchive);
    }
    // New activity clears "done" on GitHub, but an archive in flight can set it again afterwards.
    const mayBeDoneRemotely = queuedArchive ? queuedArchive.isAttempted : !isNewActivity;
    plan.thread = { ...current, ignoresRemoteDone: current.ignoresRemoteDone || mayBeDoneRemotely };
  }

  // A mute is always sent, even after an unsent unmute, because GitHub can end a mute by itself.
  if (current.manualMuted && !previous.manualMuted) {
    plan.addedKinds.push('mute');
  } else if (previous.manualMuted && !current.manualMuted) {
    const queuedMute = findQueued('mute');
    if (queuedMute) {
      plan.canceledMutations.push(queuedMute);
    }
    if (!queuedMute || queuedMute.isAttempted) {
      plan.addedKinds.push('unmute');
    }
  }
  return plan;
}
