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

export interface ClipboardWriter {
  copyText(text: string): void;
}

export interface Haptics {
  playToggleFeedback(): void;
}

export interface LinkOpener {
  openUrl(url: string): Promise<void>;
}
