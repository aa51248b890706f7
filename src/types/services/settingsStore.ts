import type { Settings } from '../settings';

export interface SettingsStore {
  readSettings(): Promise<Settings>;
  writeSettings(settings: Settings): Promise<void>;
}
