import { Mutex } from 'async-mutex';
import { readSyncState } from '../services/database/syncStateRepository';
import type { SyncState } from '../types/sync';
import { getFailureSyncState } from './getFailureSyncState';
import { saveSyncState } from './saveSyncState';
import { SessionTimer } from './SessionTimer';
import type { SyncContext } from './SyncContext';
import { syncNotifications, type SyncMode } from './syncNotifications';
import { getPollDelayMs, getRateLimitDelayMs, isFullSyncDue } from './syncTiming';

/**
 * `foreground` covers launch, return to the foreground and return of the network. `manual` and
 * `queue` follow a user's action, so the poll interval does not delay them.
 */
type SyncTrigger = 'foreground' | 'interval' | 'manual' | 'queue';

/** The only owner of polling. It runs one sync at a time, within GitHub's poll and rate limits. */
export class SyncScheduler {
  private readonly mutex = new Mutex();
  private readonly timer: SessionTimer;
  /** A `foreground` sync was deferred or failed, so it replaces the next interval sync. */
  private isForegroundSyncPending = false;

  constructor(
    private readonly context: SyncContext,
    private syncIntervalMin: number,
    private readonly onSynced: (trigger: SyncTrigger) => void,
  ) {
    this.timer = new SessionTimer(context);
  }

  /** Resolves with true when a listing was stored. A failure is reported in the sync state. */
  requestSync(trigger: SyncTrigger): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      try {
        return await this.runSyncIfPermitted(trigger);
      } catch {
        if (!this.context.signal.aborted) {
          this.context.listener.onStorageFailed();
          this.scheduleIntervalSync();
        }
        return false;
      }
    });
  }

  setSyncInterval(syncIntervalMin: number): void {
    this.syncIntervalMin = syncIntervalMin;
    this.scheduleIntervalSync();
  }

  /** Rejects only when the database is unavailable. */
  private async runSyncIfPermitted(trigger: SyncTrigger): Promise<boolean> {
    const { clock, database, network } = this.context;
    this.isForegroundSyncPending ||= trigger === 'foreground';
    const syncState = await readSyncState(database);
    const delayMs = getRequiredDelayMs(trigger, syncState, clock.getTime());
    if (delayMs > 0) {
      this.scheduleSync(trigger, delayMs);
      return false;
    }
    if (!network.isOnline() && trigger !== 'manual') {
      return false;
    }

    const isStored = await this.runSync(getSyncMode(trigger, syncState, clock.getTime()));
    if (isStored && trigger === 'foreground') {
      this.isForegroundSyncPending = false;
    }
    const rateLimitDelayMs = getRateLimitDelayMs(await readSyncState(database), clock.getTime());
    if (rateLimitDelayMs > 0) {
      this.scheduleSync('foreground', rateLimitDelayMs);
    } else {
      this.scheduleIntervalSync();
    }
    if (isStored) {
      this.onSynced(trigger);
    }
    return isStored;
  }

  private async runSync(mode: SyncMode): Promise<boolean> {
    const { clock, listener } = this.context;
    listener.onProgressChanged({ savedCount: 0, listedCount: 0 });
    try {
      await syncNotifications(this.context, mode);
      return true;
    } catch (error) {
      await saveSyncState(this.context, getFailureSyncState(error, clock.getTime()));
      return false;
    } finally {
      listener.onProgressChanged(null);
    }
  }

  private scheduleIntervalSync(): void {
    if (this.syncIntervalMin > 0) {
      const trigger = this.isForegroundSyncPending ? 'foreground' : 'interval';
      this.scheduleSync(trigger, this.syncIntervalMin * 60_000);
    } else {
      this.timer.cancel();
    }
  }

  private scheduleSync(trigger: SyncTrigger, delayMs: number): void {
    this.timer.start(() => {
      if (this.context.appState.getStatus() !== 'background') {
        void this.requestSync(trigger);
      }
    }, delayMs);
  }
}

function getRequiredDelayMs(trigger: SyncTrigger, syncState: SyncState, now: number): number {
  const pollDelayMs =
    trigger === 'manual' || trigger === 'queue' ? 0 : getPollDelayMs(syncState, now);
  return Math.max(pollDelayMs, getRateLimitDelayMs(syncState, now));
}

function getSyncMode(trigger: SyncTrigger, syncState: SyncState, now: number): SyncMode {
  if (trigger === 'manual') {
    return 'refresh';
  }
  const isFirstSync = syncState.lastFullSyncAt === null;
  return isFirstSync || (trigger === 'foreground' && isFullSyncDue(syncState, now))
    ? 'full'
    : 'poll';
}
