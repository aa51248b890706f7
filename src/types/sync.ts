import type { Revert } from './toggle';

export type RequestFailure =
  'network' | 'unauthorized' | 'rateLimited' | 'server' | 'forbidden' | 'notFound' | 'rejected';

export type SyncFailure = RequestFailure | 'storage';

/** Times are epoch milliseconds on the device's clock, unless stated otherwise. */
export interface SyncState {
  lastModified: string | null;
  pollIntervalSec: number;
  lastSyncAt: number | null;
  lastError: SyncFailure | null;
  lastFullSyncAt: number | null;
  /** GitHub's clock at the start of the last stored listing. */
  lastServerTime: number | null;
  /** GitHub's clock at the first sync. Earlier activity raises no local notification. */
  backlogUntil: number | null;
  rateLimitedUntil: number | null;
  /** The account has more threads than the page limit admits. */
  isTruncated: boolean;
  hasPartialSsoResults: boolean;
  unreportedReverts: Revert[];
}

export const INITIAL_SYNC_STATE: SyncState = {
  lastModified: null,
  pollIntervalSec: 60,
  lastSyncAt: null,
  lastError: null,
  lastFullSyncAt: null,
  lastServerTime: null,
  backlogUntil: null,
  rateLimitedUntil: null,
  isTruncated: false,
  hasPartialSsoResults: false,
  unreportedReverts: [],
};

export interface SyncProgress {
  savedCount: number;
  listedCount: number;
}
