import type { Unsubscribe } from '../types/services/platform';
import type { SyncContext } from './SyncContext';

/** One pending timeout at most, which ends with the session. */
export class SessionTimer {
  private cancelTimeout: Unsubscribe | undefined;

  constructor(private readonly context: Pick<SyncContext, 'clock' | 'signal'>) {}

  /** Replaces the pending timeout. */
  start(callback: () => void, delayMs: number): void {
    this.cancel();
    this.cancelTimeout = this.context.clock.startTimer(() => {
      if (!this.context.signal.aborted) {
        callback();
      }
    }, delayMs);
  }

  cancel(): void {
    this.cancelTimeout?.();
  }
}
