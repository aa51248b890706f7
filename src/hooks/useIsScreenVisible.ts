import { useIsFocused } from '@react-navigation/native';
import { selectIsLocked } from '../store/lock/lockSlice';
import { useAppSelector } from './storeHooks';
import { useAppStatus } from './useAppStatus';

/** False while another screen covers the calling one, or the app is locked or in the background. */
export function useIsScreenVisible(): boolean {
  const appStatus = useAppStatus();
  const isFocused = useIsFocused();
  const isLocked = useAppSelector(selectIsLocked);
  return isFocused && !isLocked && appStatus !== 'background';
}
