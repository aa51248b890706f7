import { minBy } from 'es-toolkit';
import type { Clock, Unsubscribe } from '../../src/types/services/platform';

interface Timer {
  callback(): void;
  dueTime: number;
}

/** A clock that moves only when it is advanced. */
export class FakeClock implements Clock {
  /** Added to the reported time. As on a device, setting the clock does not move the timers. */
  offsetMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private trueTime: number) {}

  getTime(): number {
    return this.trueTime + this.offsetMs;
  }

  getTrueTime(): number {
    return this.trueTime;
  }

  startTimer(callback: () => void, delayMs: number): Unsubscribe {
    const timer = { callback, dueTime: this.trueTime + delayMs };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Jumps forward, then fires the overdue timers in order, as when a suspended app resumes. */
  advance(durationMs: number): void {
    this.trueTime += durationMs;
    for (let timer = this.findOverdueTimer(); timer; timer = this.findOverdueTimer()) {
      this.timers.delete(timer);
      timer.callback();
    }
  }

  cancelAllTimers(): void {
    this.timers.clear();
  }

  private findOverdueTimer(): Timer | undefined {
    return minBy(
      [...this.timers].filter(timer => timer.dueTime <= this.trueTime),
      timer => timer.dueTime,
    );
  }
}
