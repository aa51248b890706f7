import { deleteMutations, readThreadMutations } from '../../services/database/mutationRepository';
import { readSyncState, writeSyncState } from '../../services/database/syncStateRepository';
import { readThread, writeThreads } from '../../services/database/threadRepository';
import type { Thread } from '../../types/thread';
import type { Mutation, MutationKind } from '../../types/toggle';
import type { SyncContext } from '../SyncContext';
import { commitThreads } from '../updateThreads';
import { MANUAL_FIELD_BY_KIND } from './planMutations';

const REMOTE_STATE_BY_KIND: Record<MutationKind, Partial<Thread>> = {
  read: { unreadRemote: false },
  archive: { doneRemotely: true },
  mute: {},
  unmute: {},
};

/** Removes `mutation` from the queue. A refusal also reverts its field, and stores that for `reportReverts`. */
export async function settleMutation(
  context: SyncContext,
  mutation: Mutation,
  outcome: 'accepted' | 'refused',
): Promise<void> {
  const { id, kind, threadId } = mutation;
  const field = MANUAL_FIELD_BY_KIND[kind];

  await commitThreads(context, async transaction => {
    const threadMutations = await readThreadMutations(transaction, [threadId]);
    if (!threadMutations.some(queued => queued.id === id)) {
      // An undo or new activity canceled it in flight, and has set the thread's state.
      return [];
    }
    await deleteMutations(transaction, [mutation]);

    const stored = await readThread(transaction, threadId);
    if (!stored) {
      return [];
    }
    const thread = { ...stored, ...(outcome === 'accepted' && REMOTE_STATE_BY_KIND[kind]) };
    const isSuperseded = threadMutations.some(
      queued => queued.id > id && MANUAL_FIELD_BY_KIND[queued.kind] === field,
    );
    const isToggleCurrent =
      Boolean(stored[field]) === (kind !== 'unmute') && stored[field] !== mutation.previousValue;
    if (outcome === 'refused' && isToggleCurrent && !isSuperseded) {
      thread[field] = mutation.previousValue;
      const syncState = await readSyncState(transaction);
      const unreportedReverts = [...syncState.unreportedReverts, { kind, title: thread.title }];
      await writeSyncState(transaction, { ...syncState, unreportedReverts });
    }
    await writeThreads(transaction, [thread]);
    return [thread];
  });
}
