export const LOCK_TIMEOUTS_SEC = [0, 60, 300] as const;
export const SYNC_INTERVALS_MIN = [0, 2, 5, 15] as const;
export const APPEARANCES = ['system', 'dark', 'light'] as const;

export interface Settings {
  lockEnabled: boolean;
  lockTimeoutSec: (typeof LOCK_TIMEOUTS_SEC)[number];
  /** 0 disables periodic sync. */
  syncIntervalMin: (typeof SYNC_INTERVALS_MIN)[number];
  appearance: (typeof APPEARANCES)[number];
  /** Shows a local notification for each new request from a human. */
  notifiesHumanRequests: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  lockEnabled: false,
  lockTimeoutSec: 60,
  syncIntervalMin: 5,
  appearance: 'system',
  notifiesHumanRequests: false,
};
