import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** `isGranted` follows changes that the user makes in the system's settings. */
export function useNotificationPermission(): {
  isGranted: boolean;
  requestPermission(): Promise<boolean>;
} {
  const { alertNotifier, appState } = useServices();
  const [isGranted, setIsGranted] = useState(false);

  useEffect(() => {
    const readPermission = (): void => {
      alertNotifier.hasPermission().then(setIsGranted, noop);
    };
    readPermission();
    return appState.subscribe(readPermission);
  }, [alertNotifier, appState]);

  return {
    isGranted,
    async requestPermission() {
      const wasGranted = await alertNotifier.requestPermission().catch(() => false);
      setIsGranted(wasGranted);
      return wasGranted;
    },
  };
}
