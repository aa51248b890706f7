import type { SyncProgress } from '../../types/sync';
import type { RootState } from '../types';

/** The progress of the account's first sync, or null when that is not running. */
export function selectFirstSyncProgress({ sync }: RootState): SyncProgress | null {
  return sync.lastSyncAt === null ? sync.progress : null;
}

export function selectIsSyncHealthy({ session, sync }: RootState): boolean {
  return session.status === 'active' && sync.lastError === null && sync.rateLimitedUntil === null;
}
