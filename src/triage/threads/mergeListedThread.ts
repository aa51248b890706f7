import type { ListedThread, Thread } from '../../types/thread';
import { deriveListingSignals } from '../signals/deriveSignals';
import { hasNewActivity, isArchivedByUser, isRead } from './threadState';

export function createThread(listed: ListedThread, fetchedAt: number): Thread {
  return {
    ...listed,
    fetchedAt,
    manualRead: null,
    manualMuted: null,
    manualArchived: null,
    snoozedUntil: null,
    wasSnoozed: false,
    ignoresRemoteDone: false,
    doneRemotely: false,
    enrichmentStatus: 'failed',
    details: null,
    signals: deriveListingSignals(listed),
    initiallyReadUntil: listed.lastReadAt ?? (listed.unreadRemote ? 0 : listed.updatedAt),
    dismissedUntil: 0,
    requestsAnnouncedUntil: 0,
    isAlertRaised: false,
  };
}

/** Applies a listing to a stored thread. Only new activity overrides the user's toggles. */
export function mergeListedThread(stored: Thread, listed: ListedThread): Thread {
  if (listed.updatedAt < stored.updatedAt) {
    return stored;
  }
  // A confirmed read clears `manualRead`, so a later "Mark as unread" on the web takes effect.
  const isReadConfirmed = stored.manualRead === true && !listed.unreadRemote;
  const merged: Thread = {
    ...stored,
    ...listed,
    doneRemotely: false,
    manualRead: isReadConfirmed ? null : stored.manualRead,
  };
  if (!hasNewActivity(stored, listed)) {
    return merged;
  }
  // After a failed enrichment, the row did not show the requests in its latest activity.
  const shownUntil = stored.details?.completeUntil ?? stored.updatedAt;
  return {
    ...merged,
    manualRead: null,
    manualArchived: stored.manualArchived === false ? false : null,
    ignoresRemoteDone: false,
    wasSnoozed: stored.snoozedUntil !== null || (stored.wasSnoozed && !isRead(stored)),
    dismissedUntil: isArchivedByUser(stored) ? shownUntil : stored.dismissedUntil,
  };
}
