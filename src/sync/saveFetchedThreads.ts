import { readActorLists } from '../services/database/actorListRepository';
import type { SubjectResult } from '../services/github/enrichment/fetchSubjects';
import { applySnapshot } from '../triage/threads/applySnapshot';
import { hasNewHumanRequest } from '../triage/actors/hasNewHumanRequest';
import { endMuteAndSnooze } from '../triage/threads/manualChanges';
import { mergeListedThread } from '../triage/threads/mergeListedThread';
import type { ListedThread, Thread } from '../types/thread';
import type { SyncContext } from './SyncContext';
import { updateThreads } from './updateThreads';

export interface FetchedThread {
  /** Inserted when the database has no thread with its ID. */
  thread: Thread;
  /** Absent when an earlier enrichment is retried. */
  listed?: ListedThread;
  /** Absent when the subject did not change. */
  enrichment?: SubjectResult;
}

export async function saveFetchedThreads(
  context: SyncContext,
  fetchedThreads: FetchedThread[],
): Promise<void> {
  const actorLists = await readActorLists(context.database);

  function applyFetchedThread(stored: Thread, { listed, enrichment }: FetchedThread): Thread {
    const merged = listed ? mergeListedThread(stored, listed) : stored;
    // The queue can store newer activity while an enrichment is in flight.
    if (!enrichment || enrichment.thread.updatedAt < stored.updatedAt) {
      return merged;
    }
    const enriched: Thread = {
      ...applySnapshot(merged, enrichment.snapshot, context.viewerLogin),
      fetchedAt: context.clock.getTime(),
      enrichmentStatus: enrichment.status,
    };
    if (!hasNewHumanRequest(stored, enriched, actorLists)) {
      return enriched;
    }
    // While the enrichment failed, the row showed an earlier actor, so an archive did not cover this request.
    const wasRowOutdated = stored.enrichmentStatus === 'failed' && stored.details !== null;
    const endsArchive = wasRowOutdated && enriched.manualArchived;
    return {
      ...endMuteAndSnooze(enriched),
      ...(endsArchive && { manualArchived: null, manualRead: false }),
    };
  }

  await updateThreads(
    context,
    fetchedThreads.map(fetched => ({
      threadId: fetched.thread.id,
      initialThread: fetched.thread,
      applyTo: stored => applyFetchedThread(stored, fetched),
    })),
  );
}
