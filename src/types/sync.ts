export type RequestFailure =
  'network' | 'unauthorized' | 'rateLimited' | 'server' | 'forbidden' | 'notFound' | 'rejected';

export type SyncFailure = RequestFailure | 'storage';

/** Times are epoch milliseconds on the device's clock, except `lastServerTime`. */
export interface SyncState {
  lastModified: string | null;
  pollIntervalSec: number;
  lastSyncAt: number | null;
  lastError: SyncFailure | null;
  lastFullSyncAt: number | null;
  /** GitHub's clock at the start of the last stored listing. */
  lastServerTime: number | null;
  rateLimitedUntil: number | null;
  /** The account has more threads than the page limit admits. */
  isTruncated: boolean;
  hasPartialSsoResults: boolean;
}

export const INITIAL_SYNC_STATE: SyncState = {
  lastModified: null,
  pollIntervalSec: 60,
  lastSyncAt: null,
  lastError: null,
  lastFullSyncAt: null,
  lastServerTime: null,
  rateLimitedUntil: null,
  isTruncated: false,
  hasPartialSsoResults: false,
};

export interface SyncProgress {
  savedCount: number;
  listedCount: number;
}
