import type { BackgroundScheduler } from '../../src/types/services/platform';

export class FakeBackgroundScheduler implements BackgroundScheduler {
  isRegistered = false;
  private runTask: (() => Promise<void>) | null = null;

  defineTask(runTask: () => Promise<void>): void {
    this.runTask = runTask;
  }

  async registerTask(): Promise<void> {
    this.isRegistered = true;
  }

  async unregisterTask(): Promise<void> {
    this.isRegistered = false;
  }

  /** Runs the task as the system would: only while it is registered. */
  async runRegisteredTask(): Promise<void> {
    if (this.isRegistered) {
      await this.runTask?.();
    }
  }
}
