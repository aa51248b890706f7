import { readThread } from '../../services/database/threadRepository';
import { fetchThread } from '../../services/github/fetchThread';
import { mergeListedThread } from '../../triage/threads/mergeListedThread';
import { hasNewActivity } from '../../triage/threads/threadState';
import type { SyncContext } from '../SyncContext';
import { updateThreads } from '../updateThreads';

/**
 * Resolves with true when GitHub has activity on the thread that no sync has stored. Storing it
 * cancels the thread's queued read and archive, and leaves its enrichment to the next sync.
 */
export async function saveUnseenActivity(context: SyncContext, threadId: string): Promise<boolean> {
  const listed = await fetchThread(context.github, threadId);
  const stored = await readThread(context.database, threadId);
  if (!listed || !stored || !hasNewActivity(stored, listed)) {
    return false;
  }
  await updateThreads(context, [
    {
      threadId,
      applyTo: thread => ({ ...mergeListedThread(thread, listed), enrichmentStatus: 'failed' }),
    },
  ]);
  return true;
}
