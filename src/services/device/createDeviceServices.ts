import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import { Linking } from 'react-native';
import { trigger as triggerHapticFeedback } from 'react-native-haptic-feedback';
import type { Services } from '../../types/services';
import { createSettingsStore } from '../createSettingsStore';
import { createDatabase } from '../database/createDatabase';
import { KeychainTokenStore } from '../KeychainTokenStore';
import { appStateMonitor } from './appStateMonitor';
import { backgroundScheduler } from './backgroundScheduler';
import { biometricAuthenticator } from './biometricAuthenticator';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotifeeAlertNotifier } from './createNotifeeAlertNotifier';
import { createSqliteConnection } from './createSqliteConnection';
import { imageCache } from './imageCache';
import { systemClock } from './systemClock';
import { systemUi } from './systemUi';
import { systemKeychain } from './systemKeychain';

/** Twice GitHub's own 10-second limit for a request. */
const REQUEST_TIMEOUT_MS = 20_000;

export function createDeviceServices(): Services {
  const database = createDatabase(createSqliteConnection());
  return {
    alertNotifier: createNotifeeAlertNotifier(),
    appState: appStateMonitor,
    backgroundScheduler,
    biometrics: biometricAuthenticator,
    clipboard: { copyText: text => Clipboard.setString(text) },
    clock: systemClock,
    database,
    databaseFile: database,
    githubConfig: {
      webUrl: 'https://github.com',
      apiUrl: 'https://api.github.com',
      clientId: process.env.EXPO_PUBLIC_GITHUB_CLIENT_ID?.trim() || null,
    },
    haptics: { playToggleFeedback: () => triggerHapticFeedback('impactLight') },
    httpClient: axios.create({ timeout: REQUEST_TIMEOUT_MS, headers: { 'User-Agent': 'Trilane' } }),
    imageCache,
    links: { openUrl: url => Linking.openURL(url) },
    network: createNetworkMonitor(),
    settingsStore: createSettingsStore(AsyncStorage),
    systemUi,
    tokenStore: new KeychainTokenStore(systemKeychain),
  };
}
