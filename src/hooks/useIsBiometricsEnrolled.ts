import { useEffect, useState } from 'react';
import { useAppStatus } from './useAppStatus';
import { useServices } from './useServices';

/**
 * True until a check shows otherwise. Each return to the app checks again, because the user enrolls
 * in the system's settings.
 */
export function useIsBiometricsEnrolled(): boolean {
  const { biometrics } = useServices();
  const appStatus = useAppStatus();
  const [isEnrolled, setIsEnrolled] = useState(true);

  useEffect(() => {
    if (appStatus === 'active') {
      void biometrics.isEnrolled().then(setIsEnrolled);
    }
  }, [appStatus, biometrics]);

  return isEnrolled;
}
