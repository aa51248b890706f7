import { useEffect, useState } from 'react';
import {
  DeviceFlowError,
  pollForCredentials,
  requestDeviceCode,
  type DeviceCode,
  type DeviceFlowFailure,
} from '../services/github/auth/deviceFlow';
import { fetchAccount } from '../services/github/auth/fetchAccount';
import { GitHubError } from '../services/github/GitHubError';
import { connectAccount } from '../store/session/connectAccount';
import { useAppDispatch } from './storeHooks';
import { useServices } from './useServices';

export type ConnectFailure = DeviceFlowFailure | 'network' | 'server' | 'storage';

type DeviceFlowState =
  | { status: 'requesting' }
  | { status: 'waiting'; code: DeviceCode }
  | { status: 'failed'; failure: ConnectFailure };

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
      const account = await fetchAccount(services, credentials.accessToken, signal);
      await dispatch(connectAccount(account, credentials));
    }

    runFlow().catch((error: unknown) => {
      if (!signal.aborted) {
        setState({ status: 'failed', failure: getConnectFailure(error) });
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

function getConnectFailure(error: unknown): ConnectFailure {
  if (error instanceof DeviceFlowError) {
    return error.failure;
  }
  if (error instanceof GitHubError) {
    return error.failure === 'network' ? 'network' : 'server';
  }
  return 'storage';
}
