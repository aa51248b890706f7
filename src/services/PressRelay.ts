import type { Unsubscribe } from '../types/services/platform';

/** Passes notification presses to one listener, and buffers the latest while there is none. */
export class PressRelay {
  private listener: ((threadIds: string[]) => void) | null = null;
  private pendingThreadIds: string[] | null = null;

  reportPress(threadIds: string[]): void {
    this.pendingThreadIds = this.listener ? null : threadIds;
    this.listener?.(threadIds);
  }

  subscribe(listener: (threadIds: string[]) => void): Unsubscribe {
    this.listener = listener;
    if (this.pendingThreadIds) {
      this.reportPress(this.pendingThreadIds);
    }
    return () => this.unsubscribe();
  }

  unsubscribe(): void {
    this.listener = null;
  }
}
