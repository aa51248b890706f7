export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  getTime(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface NetworkMonitor {
  /** True on any network, including one without internet access. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

/** The operating system's scheduler for the one background task. */
export interface BackgroundScheduler {
  /** Must be called while the bundle loads, because the system can start the app just for the task. */
  defineTask(runTask: () => Promise<void>): void;
  registerTask(): Promise<void>;
  unregisterTask(): Promise<void>;
}

export interface ClipboardWriter {
  copyText(text: string): void;
}

export interface Haptics {
  playToggleFeedback(): void;
}

export interface LinkOpener {
  openUrl(url: string): Promise<void>;
}
