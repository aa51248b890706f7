import { isEqual } from 'es-toolkit';
import { readThreadsById, writeThreads } from '../services/database/threadRepository';
import type { SubjectResult } from '../services/github/enrichment/fetchSubjects';
import { mergeListedThread } from '../triage/mergeListedThread';
import { summarizeSubject } from '../triage/summarizeSubject';
import type { ListedThread, Thread } from '../types/thread';
import type { SyncContext } from './SyncContext';

export interface ThreadUpdate {
  /** Inserted when the database has no thread with its ID. */
  thread: Thread;
  /** Absent when an earlier enrichment is retried. */
  listed?: ListedThread;
  /** Absent when the subject did not change. */
  enrichment?: SubjectResult;
}

/** Applies `updates` to the rows as they are now, which keeps every toggle made during the requests. */
export async function saveThreadUpdates(
  context: SyncContext,
  updates: ThreadUpdate[],
): Promise<void> {
  if (updates.length === 0) {
    return;
  }
  const savedThreads = await context.database.runTransaction(async transaction => {
    const storedThreads = await readThreadsById(
      transaction,
      updates.map(update => update.thread.id),
    );
    const changedThreads = updates
      .map(update =>
        applyUpdate(context, storedThreads.get(update.thread.id) ?? update.thread, update),
      )
      .filter(thread => !isEqual(thread, storedThreads.get(thread.id)));
    await writeThreads(transaction, changedThreads);
    return changedThreads;
  });
  context.listener.onThreadsSaved(savedThreads);
}

function applyUpdate(
  context: SyncContext,
  stored: Thread,
  { listed, enrichment }: ThreadUpdate,
): Thread {
  const thread = listed ? mergeListedThread(stored, listed) : stored;
  if (!enrichment) {
    return thread;
  }
  const { status, snapshot } = enrichment;
  return {
    ...thread,
    fetchedAt: context.clock.getTime(),
    enrichmentStatus: status,
    details: snapshot ? summarizeSubject(thread, snapshot, context.viewerLogin) : thread.details,
  };
}
