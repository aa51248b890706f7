import { readThreadIdsNotDoneRemotely } from '../services/database/threadRepository';
import { listNotifications, type Listing } from './listNotifications';
import type { SyncContext } from './SyncContext';
import { updateThreads } from './updateThreads';

/** Marks the stored threads that the unconditional `listing` omits as done on GitHub. */
export async function adoptRemoteDone(context: SyncContext, listing: Listing): Promise<void> {
  const { database, github } = context;
  let absentIds = findAbsentIds(await readThreadIdsNotDoneRemotely(database), listing);

  // A thread can fall between two pages that shift during a listing.
  if (absentIds.length > 0 && listing.pageCount > 1) {
    absentIds = findAbsentIds(absentIds, await listNotifications(github, { includesRead: true }));
  }

  await updateThreads(
    context,
    absentIds.map(threadId => ({
      threadId,
      applyTo: thread => ({ ...thread, doneRemotely: true }),
    })),
  );
}

function findAbsentIds(threadIds: string[], listing: Listing): string[] {
  return listing.isComplete ? threadIds.filter(id => !listing.threadIds.has(id)) : [];
}
