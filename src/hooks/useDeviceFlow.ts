import { useEffect, useState } from 'react';
import {
  DeviceFlowError,
  pollForAccount,
  pollForCredentials,
  requestDeviceCode,
  type DeviceCode,
  type DeviceFlowFailure,
} from '../services/github/auth/deviceFlow';
import { getConnectFailure, type ConnectFailure } from '../services/github/auth/getConnectFailure';
import { connectAccount } from '../store/session/connectAccount';
import { useAppDispatch } from './storeHooks';
import { useServices } from './useServices';

type DeviceFlowState =
  | { status: 'requesting' }
  | { status: 'waiting'; code: DeviceCode }
  | { status: 'failed'; failure: DeviceFlowFailure | ConnectFailure };

/** Runs the device flow while the calling component is mounted. */
export function useDeviceFlow(): { state: DeviceFlowState; restartFlow(): void } {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<DeviceFlowState>({ status: 'requesting' });
  const [attemptNumber, setAttemptNumber] = useState(1);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;

    async function runFlow(): Promise<void> {
      const code = await requestDeviceCode(services, signal);
      setState({ status: 'waiting', code });
      const credentials = await pollForCredentials(services, code, signal);
      const account = await pollForAccount(services, credentials, signal);
      await dispatch(connectAccount(account, credentials));
    }

    runFlow().catch((error: unknown) => {
      if (!signal.aborted) {
        const failure = error instanceof DeviceFlowError ? error.failure : getConnectFailure(error);
        setState({ status: 'failed', failure });
      }
    });
    return () => abortController.abort();
  }, [attemptNumber, dispatch, services]);

  return {
    state,
    restartFlow() {
      setState({ status: 'requesting' });
      setAttemptNumber(attemptNumber + 1);
    },
  };
}
