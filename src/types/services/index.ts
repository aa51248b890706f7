import type { AxiosInstance } from 'axios';
import type { Database } from './database';
import type {
  AppStateMonitor,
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
  appState: AppStateMonitor;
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
