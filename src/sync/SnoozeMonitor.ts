import { readSnoozeTimes } from '../services/database/threadRepository';
import type { Thread } from '../types/thread';
import { SessionTimer } from './SessionTimer';
import type { SyncContext } from './SyncContext';
import { updateThreads } from './updateThreads';

/** Timers do not follow a change of the device's clock, so a long wait is checked at this interval. */
const MAX_CHECK_INTERVAL_MS = 60_000;

/** Returns snoozed threads as unread when their time comes. */
export class SnoozeMonitor {
  private readonly timer: SessionTimer;

  constructor(private readonly context: SyncContext) {
    this.timer = new SessionTimer(context);
  }

  /** Ends the expired snoozes and starts a timer for the next one. Never rejects. */
  async checkSnoozes(): Promise<void> {
    const delayMs = await this.endExpiredSnoozes().catch(() => MAX_CHECK_INTERVAL_MS);
    if (delayMs !== null) {
      this.timer.start(() => this.checkSnoozes(), Math.min(delayMs, MAX_CHECK_INTERVAL_MS));
    }
  }

  /** Resolves with the time until the next expiry, or null when no thread remains snoozed. */
  private async endExpiredSnoozes(): Promise<number | null> {
    const snoozes = await readSnoozeTimes(this.context.database);
    const now = this.context.clock.getTime();
    const endIfExpired = (thread: Thread): Thread =>
      thread.snoozedUntil !== null && thread.snoozedUntil <= now
        ? { ...thread, snoozedUntil: null, manualRead: false }
        : thread;

    await updateThreads(
      this.context,
      snoozes
        .filter(({ snoozedUntil }) => snoozedUntil <= now)
        .map(({ threadId }) => ({ threadId, applyTo: endIfExpired })),
    );
    const nextSnooze = snoozes.find(({ snoozedUntil }) => snoozedUntil > now);
    return nextSnooze ? nextSnooze.snoozedUntil - now : null;
  }
}
