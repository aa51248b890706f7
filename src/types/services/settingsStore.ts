import type { Settings } from '../settings';

export interface SettingsStore {
  readSettings(): Promise<Settings>;
  writeSettings(settings: Settings): Promise<void>;
  /** Replaces the settings with a marker in one write, so no launch finds data without its lock. */
  markWipePending(): Promise<void>;
  isWipePending(): Promise<boolean>;
  /** Deletes every key, including the marker. */
  clearStorage(): Promise<void>;
}
