import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import { Linking } from 'react-native';
import { trigger as triggerHapticFeedback } from 'react-native-haptic-feedback';
import type { Services } from '../../types/services';
import { createSettingsStore } from '../createSettingsStore';
import { createDatabase } from '../database/createDatabase';
import { appStateMonitor } from './appStateMonitor';
import { backgroundScheduler } from './backgroundScheduler';
import { createKeychainTokenStore } from './createKeychainTokenStore';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotifeeAlertNotifier } from './createNotifeeAlertNotifier';
import { createSqliteConnection } from './createSqliteConnection';
import { systemClock } from './systemClock';

/** Twice GitHub's own 10-second limit for a request. */
const REQUEST_TIMEOUT_MS = 20_000;

export function createDeviceServices(): Services {
  return {
    alertNotifier: createNotifeeAlertNotifier(),
    appState: appStateMonitor,
    backgroundScheduler,
    clipboard: { copyText: text => Clipboard.setString(text) },
    clock: systemClock,
    database: createDatabase(createSqliteConnection()),
    githubConfig: {
      webUrl: 'https://github.com',
      apiUrl: 'https://api.github.com',
      clientId: process.env.EXPO_PUBLIC_GITHUB_CLIENT_ID?.trim() || null,
    },
    haptics: { playToggleFeedback: () => triggerHapticFeedback('impactLight') },
    httpClient: axios.create({ timeout: REQUEST_TIMEOUT_MS, headers: { 'User-Agent': 'Trilane' } }),
    links: { openUrl: url => Linking.openURL(url) },
    network: createNetworkMonitor(),
    settingsStore: createSettingsStore(AsyncStorage),
    tokenStore: createKeychainTokenStore(),
  };
}
