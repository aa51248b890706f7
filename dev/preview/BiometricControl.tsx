import { useSyncExternalStore, type ReactElement } from 'react';
import {
  BIOMETRIC_RESULTS,
  type BiometricResult,
  type FakeBiometrics,
} from '../services/FakeBiometrics';

const RESULT_LABELS: Record<BiometricResult, string> = {
  success: 'Success',
  failure: 'Fail or cancel',
  notEnrolled: 'Not enrolled',
};

export function BiometricControl({ biometrics }: { biometrics: FakeBiometrics }): ReactElement {
  const selectedResult = useSyncExternalStore(biometrics.result.subscribe, biometrics.result.get);
  return (
    <label>
      Biometric result
      <select
        value={selectedResult}
        onChange={event =>
          biometrics.result.set(BIOMETRIC_RESULTS[event.target.selectedIndex] ?? selectedResult)
        }
      >
        {BIOMETRIC_RESULTS.map(result => (
          <option key={result} value={result}>
            {RESULT_LABELS[result]}
          </option>
        ))}
      </select>
    </label>
  );
}
