import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { getAdapter } from 'axios';
import type { KeyValueStorage } from '../../src/services/createSettingsStore';
import { createWasmConnection } from '../services/createWasmConnection';
import { BIOMETRIC_RESULTS, type FakeBiometrics } from '../services/FakeBiometrics';
import { FakeClock } from '../services/FakeClock';
import { FakeDevice } from '../services/FakeDevice';
import { sendControlCommand } from './sendControlCommand';

/** Defined by `sqlite3.js`, which the page loads first. */
declare function sqlite3InitModule(): Promise<Sqlite3Static>;

const CLOCK_TICK_MS = 50;
const SERVER_ID_KEY = 'serverId';
const BIOMETRIC_RESULT_KEY = 'biometricResult';

/** A fake device whose data is in localStorage, so that a reload is a relaunch. */
export async function createBrowserDevice(): Promise<FakeDevice> {
  const { serverId, time } = await sendControlCommand('status');
  // A restarted server knows neither the stored token nor the stored threads.
  if (localStorage.getItem(SERVER_ID_KEY) !== serverId) {
    localStorage.clear();
    localStorage.setItem(SERVER_ID_KEY, serverId);
  }
  const sqlite = await sqlite3InitModule();
  const device = new FakeDevice({
    clock: createRunningClock(time),
    connection: createWasmConnection(new sqlite.oo1.JsStorageDb('local')),
    githubUrl: `${location.origin}/github`,
    httpAdapter: getAdapter('xhr'),
    keychainStorage: createLocalStorage('keychain:'),
    settingsStorage: createLocalStorage('settings:'),
  });
  persistBiometricResult(device.biometrics);
  return device;
}

/** Keeps the selected result across a reload, so that it applies to the prompt at launch. */
function persistBiometricResult({ result }: FakeBiometrics): void {
  const storedResult = localStorage.getItem(BIOMETRIC_RESULT_KEY);
  result.set(BIOMETRIC_RESULTS.find(candidate => candidate === storedResult) ?? 'success');
  result.subscribe(value => localStorage.setItem(BIOMETRIC_RESULT_KEY, value));
}

function createRunningClock(startTime: number): FakeClock {
  const clock = new FakeClock(startTime);
  let previousTickTime = Date.now();
  setInterval(() => {
    const elapsedMs = Date.now() - previousTickTime;
    previousTickTime += elapsedMs;
    clock.advance(elapsedMs);
  }, CLOCK_TICK_MS);
  return clock;
}

function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    clear: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(keyPrefix))
        .forEach(key => localStorage.removeItem(key)),
  };
}
