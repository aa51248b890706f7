import type { AxiosInstance } from 'axios';
import type { AlertNotifier } from './alertNotifier';
import type { BiometricAuthenticator } from './biometricAuthenticator';
import type { Database, DatabaseFile } from './database';
import type { ImageCache } from './imageCache';
import type {
  AppStateMonitor,
  BackgroundScheduler,
  ClipboardWriter,
  Clock,
  Haptics,
  LinkOpener,
  NetworkMonitor,
} from './platform';
import type { SettingsStore } from './settingsStore';
import type { SystemUi } from './systemUi';
import type { TokenStore } from './tokenStore';

/** The URLs have no trailing slash. */
export interface GitHubConfig {
  webUrl: string;
  apiUrl: string;
  /** Null in a build without an OAuth app. */
  clientId: string | null;
}

export interface Services {
  alertNotifier: AlertNotifier;
  appState: AppStateMonitor;
  backgroundScheduler: BackgroundScheduler;
  biometrics: BiometricAuthenticator;
  clipboard: ClipboardWriter;
  clock: Clock;
  database: Database;
  databaseFile: DatabaseFile;
  githubConfig: GitHubConfig;
  haptics: Haptics;
  httpClient: AxiosInstance;
  imageCache: ImageCache;
  links: LinkOpener;
  network: NetworkMonitor;
  settingsStore: SettingsStore;
  systemUi: SystemUi;
  tokenStore: TokenStore;
}
