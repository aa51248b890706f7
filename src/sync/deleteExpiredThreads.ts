import { subMonths } from 'date-fns/subMonths';
import { deleteConversations } from '../services/database/conversationRepository';
import { deleteThreads, readThreadsUpdatedBefore } from '../services/database/threadRepository';
import { isArchivedByUser } from '../triage/threads/threadState';
import type { SyncContext } from './SyncContext';

const RETENTION_MONTHS = 6;

/** Deletes the archived threads that had no activity in the retention period before `serverTime`. */
export async function deleteExpiredThreads(
  context: SyncContext,
  serverTime: number,
): Promise<void> {
  const deletedIds = await context.database.runTransaction(async transaction => {
    const oldThreads = await readThreadsUpdatedBefore(
      transaction,
      subMonths(serverTime, RETENTION_MONTHS).getTime(),
    );
    const expiredIds = oldThreads.filter(isArchivedByUser).map(thread => thread.id);
    await deleteThreads(transaction, expiredIds);
    await deleteConversations(transaction, expiredIds);
    return expiredIds;
  });
  if (deletedIds.length > 0) {
    context.listener.onThreadsDeleted(deletedIds);
  }
}
