import type { SyncState } from '../types/sync';

const FULL_SYNC_INTERVAL_MS = 15 * 60_000;

/** GitHub's quota resets hourly. A longer pause means that the device's clock was set back. */
const MAX_RATE_LIMIT_PAUSE_MS = 65 * 60_000;

/** Time left of `durationMs` since `startTime`. A clock that was set back ends the duration. */
export function getRemainingMs(startTime: number | null, durationMs: number, now: number): number {
  return startTime === null || now < startTime ? 0 : Math.max(startTime + durationMs - now, 0);
}

export function getRateLimitDelayMs({ rateLimitedUntil }: SyncState, now: number): number {
  const delayMs = (rateLimitedUntil ?? now) - now;
  return delayMs > 0 && delayMs <= MAX_RATE_LIMIT_PAUSE_MS ? delayMs : 0;
}

export function getPollDelayMs({ lastSyncAt, pollIntervalSec }: SyncState, now: number): number {
  return getRemainingMs(lastSyncAt, pollIntervalSec * 1000, now);
}

export function isFullSyncDue({ lastFullSyncAt }: SyncState, now: number): boolean {
  return getRemainingMs(lastFullSyncAt, FULL_SYNC_INTERVAL_MS, now) === 0;
}
