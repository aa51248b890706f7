import { Mutex } from 'async-mutex';
import { waitForDelay } from '../../services/cancellation';
import {
  markMutationAttempted,
  readFirstMutation,
} from '../../services/database/mutationRepository';
import { readSyncState } from '../../services/database/syncStateRepository';
import { isFailure } from '../../services/github/GitHubError';
import { sendMutation } from '../../services/github/sendMutation';
import type { SyncState } from '../../types/sync';
import type { Mutation } from '../../types/toggle';
import { getFailureSyncState } from '../getFailureSyncState';
import { saveSyncState } from '../saveSyncState';
import { SessionTimer } from '../SessionTimer';
import type { SyncContext } from '../SyncContext';
import type { SyncScheduler } from '../SyncScheduler';
import { getRateLimitDelayMs, getRemainingMs } from '../syncTiming';
import { reportReverts } from './reportReverts';
import { saveUnseenActivity } from './saveUnseenActivity';
import { settleMutation } from './settleMutation';

export const UNDO_WINDOW_MS = 5000;

/** GitHub's documented pace for consecutive writes. */
const WRITE_INTERVAL_MS = 1000;
const MAX_SERVER_ERROR_RETRIES = 2;
const INITIAL_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 5 * 60_000;

/** Sends the persistent queue to GitHub in order, with one request in flight. */
export class MutationSender {
  private readonly mutex = new Mutex();
  private readonly timer: SessionTimer;
  /** True after a pause, so that a sync precedes the replay. */
  private needsSync = true;
  private lastWriteAt: number | null = null;
  private serverErrors = { mutationId: 0, count: 0 };
  private backoffMs = INITIAL_BACKOFF_MS;

  constructor(
    private readonly context: SyncContext,
    private readonly scheduler: SyncScheduler,
  ) {
    this.timer = new SessionTimer(context);
  }

  /** Resolves after `writeCount` writes, or as soon as the queue is empty or has to pause. */
  async sendBatch(writeCount: number): Promise<void> {
    for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
      const delayMs = await this.drainQueue();
      if (delayMs === null || delayMs > WRITE_INTERVAL_MS) {
        return;
      }
      await waitForDelay(this.context.clock, delayMs, this.context.signal);
    }
  }

  /**
   * Sends the mutations that are due, and starts a timer for the next one. Resolves with that
   * timer's delay, or null without one. Never rejects.
   */
  drainQueue(): Promise<number | null> {
    return this.mutex.runExclusive(async () => {
      this.timer.cancel();
      let delayMs: number | null = 0;
      while (delayMs === 0) {
        delayMs = await this.processFirstMutation().catch(() => this.startBackoff());
      }
      if (delayMs !== null) {
        this.timer.start(() => this.drainQueue(), delayMs);
      }
      return delayMs;
    });
  }

  /** Resolves with the delay before the next step, or null when only an event can resume the queue. */
  private async processFirstMutation(): Promise<number | null> {
    const { database, network } = this.context;
    const syncState = await readSyncState(database);
    await reportReverts(this.context, syncState.unreportedReverts);
    const mutation = await readFirstMutation(database);
    if (!mutation || !network.isOnline()) {
      this.needsSync = mutation !== undefined;
      return null;
    }
    const delayMs = this.getRequiredDelayMs(mutation, syncState);
    if (delayMs > 0) {
      return delayMs;
    }
    return this.needsSync ? this.syncBeforeReplay() : this.attemptMutation(mutation);
  }

  private getRequiredDelayMs({ kind, queuedAt }: Mutation, syncState: SyncState): number {
    const now = this.context.clock.getTime();
    const canBeUndone = kind === 'archive' && this.context.appState.getStatus() !== 'background';
    return Math.max(
      getRateLimitDelayMs(syncState, now),
      getRemainingMs(this.lastWriteAt, WRITE_INTERVAL_MS, now),
      canBeUndone ? getRemainingMs(queuedAt, UNDO_WINDOW_MS, now) : 0,
    );
  }

  private async syncBeforeReplay(): Promise<number> {
    this.needsSync = false;
    return (await this.scheduler.requestSync('queue')) ? 0 : this.startBackoff();
  }

  private async attemptMutation(mutation: Mutation): Promise<number> {
    const { clock, database, github } = this.context;
    const isDismissal = mutation.kind !== 'unmute';
    try {
      // GitHub has no conditional write, so a dismissal would also cover activity since the last sync.
      if (isDismissal && (await saveUnseenActivity(this.context, mutation.threadId))) {
        return await this.syncBeforeReplay();
      }
      if (!(await markMutationAttempted(database, mutation.id))) {
        return 0;
      }
      this.lastWriteAt = clock.getTime();
      await sendMutation(github, mutation);
    } catch (error) {
      return this.handleFailure(mutation, error);
    }
    this.backoffMs = INITIAL_BACKOFF_MS;
    await settleMutation(this.context, mutation, 'accepted');
    return 0;
  }

  private async handleFailure(mutation: Mutation, error: unknown): Promise<number> {
    if (isFailure(error, 'server') && this.countServerError(mutation) <= MAX_SERVER_ERROR_RETRIES) {
      return WRITE_INTERVAL_MS;
    }
    if (isFailure(error, 'server', 'forbidden', 'notFound', 'rejected')) {
      await settleMutation(this.context, mutation, 'refused');
      return 0;
    }
    await saveSyncState(this.context, getFailureSyncState(error, this.context.clock.getTime()));
    return this.startBackoff();
  }

  private countServerError({ id }: Mutation): number {
    const previousCount = this.serverErrors.mutationId === id ? this.serverErrors.count : 0;
    this.serverErrors = { mutationId: id, count: previousCount + 1 };
    return this.serverErrors.count;
  }

  private startBackoff(): number {
    const delayMs = this.backoffMs;
    this.backoffMs = Math.min(delayMs * 2, MAX_BACKOFF_MS);
    this.needsSync = true;
    return delayMs;
  }
}
