import axios, { type AxiosAdapter } from 'axios';
import { createSettingsStore, type KeyValueStorage } from '../../src/services/createSettingsStore';
import { createDatabase } from '../../src/services/database/createDatabase';
import { KeychainTokenStore } from '../../src/services/KeychainTokenStore';
import type { GitHubConfig, Services } from '../../src/types/services';
import type { SqlConnection } from '../../src/types/services/database';
import type { AppStatus } from '../../src/types/services/platform';
import { FAKE_CLIENT_ID } from '../github/clientId';
import { FakeBackgroundScheduler } from './FakeBackgroundScheduler';
import { FakeBiometrics } from './FakeBiometrics';
import type { FakeClock } from './FakeClock';
import { FakeImageCache } from './FakeImageCache';
import { FakeKeychain } from './FakeKeychain';
import { ObservableValue } from './ObservableValue';
import { RecordingAlertNotifier } from './RecordingAlertNotifier';

const REQUEST_TIMEOUT_MS = 20_000;

/** What differs between the browser and Node. */
interface FakePlatform {
  clock: FakeClock;
  connection: SqlConnection;
  githubUrl: string;
  httpAdapter: AxiosAdapter;
  keychainStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
}

/** A phone's state, which outlives the app's process. */
export class FakeDevice {
  readonly alertNotifier = new RecordingAlertNotifier();
  readonly backgroundScheduler = new FakeBackgroundScheduler();
  readonly appStatus = new ObservableValue<AppStatus>('active');
  readonly isOnline = new ObservableValue(true);
  readonly biometrics = new FakeBiometrics(this.appStatus);
  readonly imageCache = new FakeImageCache();
  readonly keychain: FakeKeychain;
  readonly githubConfig: GitHubConfig;
  readonly openedUrls: string[] = [];
  readonly focusedElements: unknown[] = [];
  readonly announcements: string[] = [];
  appearance = 'system';
  clipboardText = '';
  hapticFeedbackCount = 0;
  isDiskFull = false;

  constructor(readonly platform: FakePlatform) {
    this.keychain = new FakeKeychain(platform.keychainStorage, this.biometrics);
    this.githubConfig = {
      webUrl: platform.githubUrl,
      apiUrl: `${platform.githubUrl}/api`,
      clientId: FAKE_CLIENT_ID,
    };
  }

  removeAllListeners(): void {
    this.alertNotifier.removeAllListeners();
    this.appStatus.removeAllListeners();
    this.isOnline.removeAllListeners();
  }

  /** Creates the services of one app process. */
  createServices(overrides: Partial<FakePlatform> = {}): Services {
    const { clock, connection, httpAdapter, settingsStorage } = { ...this.platform, ...overrides };
    const database = createDatabase({
      execute: (sql, parameters) =>
        this.isDiskFull && sql.startsWith('INSERT')
          ? Promise.reject(new Error('SQLITE_FULL: database or disk is full'))
          : connection.execute(sql, parameters),
      deleteFile: () => connection.deleteFile(),
    });
    return {
      alertNotifier: this.alertNotifier,
      appState: { getStatus: this.appStatus.get, subscribe: this.appStatus.subscribe },
      backgroundScheduler: this.backgroundScheduler,
      biometrics: this.biometrics,
      clipboard: { copyText: text => (this.clipboardText = text) },
      clock,
      database,
      databaseFile: database,
      githubConfig: this.githubConfig,
      haptics: { playToggleFeedback: () => (this.hapticFeedbackCount += 1) },
      httpClient: axios.create({
        timeout: REQUEST_TIMEOUT_MS,
        proxy: false,
        adapter: config =>
          this.isOnline.get()
            ? httpAdapter(config)
            : Promise.reject(new Error('The device is offline.')),
      }),
      imageCache: this.imageCache,
      links: {
        openUrl: async url => {
          this.openedUrls.push(url);
        },
      },
      network: { isOnline: this.isOnline.get, subscribe: this.isOnline.subscribe },
      settingsStore: createSettingsStore(settingsStorage),
      systemUi: {
        setAppearance: appearance => {
          this.appearance = appearance;
        },
        moveScreenReaderFocus: element => this.focusedElements.push(element),
        announceMessage: message => this.announcements.push(message),
      },
      tokenStore: new KeychainTokenStore(this.keychain),
    };
  }
}
