import { groupBy, isEqual } from 'es-toolkit';
import {
  appendMutations,
  countMutations,
  deleteMutations,
  readThreadMutations,
} from '../services/database/mutationRepository';
import { readThreadsById, writeThreads } from '../services/database/threadRepository';
import type { SqlExecutor } from '../types/services/database';
import type { Thread } from '../types/thread';
import type { Mutation, NewMutation } from '../types/toggle';
import { MANUAL_FIELD_BY_KIND, planMutations } from './queue/planMutations';
import type { SyncContext } from './SyncContext';

interface ThreadUpdate {
  threadId: string;
  /** The default for a missing row. Without it, the update of a missing row is skipped. */
  initialThread?: Thread;
  /** Only a user's action is reverted when GitHub refuses its mutation. */
  isUserAction?: boolean;
  /** Receives the row as it is inside the transaction, so that no concurrent change is lost. */
  applyTo(stored: Thread): Thread;
}

/** Writes threads and the queue rows that their changes require in one transaction. */
export async function updateThreads(context: SyncContext, updates: ThreadUpdate[]): Promise<void> {
  if (updates.length === 0) {
    return;
  }
  await commitThreads(context, async transaction => {
    const threadIds = updates.map(update => update.threadId);
    const storedThreads = await readThreadsById(transaction, threadIds);
    const queuedMutations = groupBy(
      await readThreadMutations(transaction, threadIds),
      mutation => mutation.threadId,
    );
    const queuedAt = context.clock.getTime();
    const changedThreads: Thread[] = [];
    const addedMutations: NewMutation[] = [];
    const canceledMutations: Mutation[] = [];

    for (const { threadId, initialThread, isUserAction, applyTo } of updates) {
      const stored = storedThreads.get(threadId);
      const previous = stored ?? initialThread;
      if (!previous) {
        continue;
      }
      const plan = planMutations(previous, applyTo(previous), queuedMutations[threadId] ?? []);
      if (!isEqual(plan.thread, stored)) {
        changedThreads.push(plan.thread);
      }
      canceledMutations.push(...plan.canceledMutations);
      const threadAfterRefusal = isUserAction ? previous : plan.thread;
      for (const kind of plan.addedKinds) {
        addedMutations.push({
          threadId,
          kind,
          queuedAt,
          previousValue: threadAfterRefusal[MANUAL_FIELD_BY_KIND[kind]],
          isAttempted: false,
        });
      }
    }

    await writeThreads(transaction, changedThreads);
    await deleteMutations(transaction, canceledMutations);
    await appendMutations(transaction, addedMutations);
    return changedThreads;
  });
}

/** Runs `write` in a transaction, then reports the threads that it returns and the queue's length. */
export async function commitThreads(
  context: SyncContext,
  write: (transaction: SqlExecutor) => Promise<Thread[]>,
): Promise<void> {
  const { threads, pendingCount } = await context.database.runTransaction(async transaction => ({
    threads: await write(transaction),
    pendingCount: await countMutations(transaction),
  }));
  context.listener.onThreadsSaved(threads);
  context.listener.onPendingCountChanged(pendingCount);
}
