import { readSyncState } from '../services/database/syncStateRepository';
import type { ListingQuery } from '../services/github/fetchNotificationPage';
import type { SyncState } from '../types/sync';
import { adoptRemoteDone } from './adoptRemoteDone';
import { deleteExpiredThreads } from './deleteExpiredThreads';
import { listNotifications, type Listing } from './listNotifications';
import { getFailureSyncState } from './getFailureSyncState';
import { saveSyncState } from './saveSyncState';
import type { SyncContext } from './SyncContext';
import { ThreadImporter } from './ThreadImporter';

/** A thread can be listed some time after its `updated_at`. */
const SINCE_OVERLAP_MS = 5 * 60_000;

/**
 * `poll` lists only changes. `full` lists everything, which also shows what was read or marked done
 * on GitHub. `refresh` is `full` plus a retry of inaccessible subjects.
 */
export type SyncMode = 'poll' | 'full' | 'refresh';

/**
 * Runs one sync, and rejects when the listing could not be stored. The listing cursor advances
 * last, so the next sync repeats whatever an interrupted one did not store.
 */
export async function syncNotifications(context: SyncContext, mode: SyncMode): Promise<void> {
  const previousState = await readSyncState(context.database);
  const query = mode === 'poll' ? createPollQuery(previousState) : { includesRead: true };
  const importer = new ThreadImporter(
    context,
    mode === 'refresh' ? ['failed', 'inaccessible'] : ['failed'],
  );

  const listing = await listNotifications(context.github, query, page =>
    importer.startImport(page.threads),
  ).finally(() => importer.waitForImports());
  const { firstPage } = listing;
  const enrichmentError = await importer.finishImport();
  await context.listener.onThreadsImported();

  if (mode !== 'poll') {
    await adoptRemoteDone(context, listing);
    await deleteExpiredThreads(context, firstPage.serverTime ?? 0);
  }

  const now = context.clock.getTime();
  await saveSyncState(context, {
    ...(firstPage.isModified && getListingState(previousState, listing, mode)),
    ...(mode !== 'poll' && { lastFullSyncAt: now }),
    pollIntervalSec: firstPage.pollIntervalSec ?? previousState.pollIntervalSec,
    lastSyncAt: now,
    ...(enrichmentError
      ? getFailureSyncState(enrichmentError, now)
      : { lastError: null, rateLimitedUntil: null }),
  });
}

function createPollQuery({ lastModified, lastServerTime }: SyncState): ListingQuery {
  return {
    includesRead: true,
    ifModifiedSince: lastModified ?? undefined,
    since: lastServerTime === null ? undefined : lastServerTime - SINCE_OVERLAP_MS,
  };
}

/** A poll is partial, so it can set `isTruncated` and `hasPartialSsoResults` but not clear them. */
function getListingState(
  previous: SyncState,

  listing: Listing,
  mode: SyncMode,
): Partial<SyncState> {
  const { firstPage } = listing;
  const isPoll = mode === 'poll';
  return {
    lastModified: firstPage.lastModified ?? previous.lastModified,
    lastServerTime: firstPage.serverTime,
    backlogUntil: previous.backlogUntil ?? firstPage.serverTime,
    isTruncated: listing.isTruncated || (isPoll && previous.isTruncated),
    hasPartialSsoResults: listing.hasPartialSsoResults || (isPoll && previous.hasPartialSsoResults),
  };
}
