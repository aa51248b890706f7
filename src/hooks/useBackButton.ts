import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsBehindLock } from './useIsBehindLock';

/**
 * While `isEnabled`, Android's back button calls `onBack` and does not navigate. The handler that
 * was enabled last has priority.
 */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const isBehindLock = useIsBehindLock();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || isBehindLock || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isBehindLock, isEnabled]);
}
