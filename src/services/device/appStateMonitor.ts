import { AppState, type AppStateStatus } from 'react-native';
import type { AppStateMonitor, AppStatus } from '../../types/services/platform';

function normalizeStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appStateMonitor: AppStateMonitor = {
  getStatus: () => normalizeStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(normalizeStatus(status)),
    );
    return () => subscription.remove();
  },
};
