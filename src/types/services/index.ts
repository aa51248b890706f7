import type { AxiosInstance } from 'axios';
import type { AlertNotifier } from './alertNotifier';
import type { Database } from './database';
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
  clipboard: ClipboardWriter;
  clock: Clock;
  database: Database;
  githubConfig: GitHubConfig;
  haptics: Haptics;
  httpClient: AxiosInstance;
  links: LinkOpener;
  network: NetworkMonitor;
  settingsStore: SettingsStore;
  tokenStore: TokenStore;
}
