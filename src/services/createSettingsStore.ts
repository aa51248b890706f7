import * as v from 'valibot';
import type { SettingsStore } from '../types/services/settingsStore';
import {
  APPEARANCES,
  DEFAULT_SETTINGS,
  LOCK_TIMEOUTS_SEC,
  SYNC_INTERVALS_MIN,
} from '../types/settings';

/** The part of async-storage that the settings use. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}

const SETTINGS_KEY = 'settings';
const WIPE_MARKER = JSON.stringify({ isWipePending: true });

const storedSettingsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    lockEnabled: v.fallback(v.boolean(), DEFAULT_SETTINGS.lockEnabled),
    lockTimeoutSec: v.fallback(v.picklist(LOCK_TIMEOUTS_SEC), DEFAULT_SETTINGS.lockTimeoutSec),
    syncIntervalMin: v.fallback(v.picklist(SYNC_INTERVALS_MIN), DEFAULT_SETTINGS.syncIntervalMin),
    appearance: v.fallback(v.picklist(APPEARANCES), DEFAULT_SETTINGS.appearance),
    notifiesHumanRequests: v.fallback(v.boolean(), DEFAULT_SETTINGS.notifiesHumanRequests),
  }),
);

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  return {
    readSettings: async () =>
      v.parse(storedSettingsSchema, (await storage.getItem(SETTINGS_KEY)) ?? '{}'),
    writeSettings: settings => storage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
    markWipePending: () => storage.setItem(SETTINGS_KEY, WIPE_MARKER),
    isWipePending: async () => (await storage.getItem(SETTINGS_KEY)) === WIPE_MARKER,
    clearStorage: () => storage.clear(),
  };
}
