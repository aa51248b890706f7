import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { selectIsLocked } from '../store/lock/lockSlice';
import { useAppSelector } from './storeHooks';
import { useServices } from './useServices';

/** False while another screen covers the calling one, or the app is locked or in the background. */
export function useIsScreenVisible(): boolean {
  const { appState } = useServices();
  const appStatus = useSyncExternalStore(appState.subscribe, appState.getStatus);
  const isFocused = useIsFocused();
  const isLocked = useAppSelector(selectIsLocked);
  return isFocused && !isLocked && appStatus !== 'background';
}
