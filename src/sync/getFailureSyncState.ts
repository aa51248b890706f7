import { GitHubError, isFailure, RateLimitError } from '../services/github/GitHubError';
import type { SyncState } from '../types/sync';

/** The change of sync state for `error`. Besides GitHub, a sync only uses the database. */
export function getFailureSyncState(error: unknown, now: number): Partial<SyncState> {
  if (error instanceof RateLimitError) {
    return { lastError: null, rateLimitedUntil: now + error.retryDelayMs };
  }
  if (isFailure(error, 'unauthorized')) {
    // The session's status reports this, and a reconnect must not inherit it.
    return { lastError: null };
  }
  return { lastError: error instanceof GitHubError ? error.failure : 'storage' };
}
