import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../../types/services/platform';
import { appStateMonitor } from './appStateMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability probe requests a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null && isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.forEach(listener => listener(isConnected));
    }
  });

  // iOS sends no network events to an app in the background. A refresh notifies the listener above.
  appStateMonitor.subscribe(status => {
    if (status === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
