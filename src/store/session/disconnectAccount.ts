import { revokeCredentials } from '../../services/github/auth/revokeCredentials';
import { wipeStoredData } from '../../services/wipeStoredData';
import type { AppThunk } from '../types';
import { revocationSettled, wipeFinished, wipeStarted } from './sessionSlice';
import { stopSession } from './startSession';

/** Deletes all data and returns to Welcome. It neither rejects nor waits for the network. */
export function disconnectAccount(): AppThunk {
  return (dispatch, _getState, runtime) => {
    // A later `launchApp` returns this promise, so it cannot open storage during the wipe.
    runtime.launch = dispatch(revokeAndWipe());
    return runtime.launch;
  };
}

function revokeAndWipe(): AppThunk {
  return async (dispatch, getState, runtime) => {
    const { services } = runtime;
    // The retry of an incomplete wipe has no token left, and keeps the first attempt's result.
    const previousResult = getState().session.lastWipe?.revocation;
    dispatch(stopSession());
    dispatch(wipeStarted());
    const revocation = previousResult
      ? Promise.resolve(previousResult)
      : revokeCredentials(services, await services.tokenStore.readCredentials());
    const isComplete = await wipeStoredData(services);
    runtime.undo = undefined;
    dispatch(wipeFinished({ isComplete }));
    void revocation.then(result => dispatch(revocationSettled(result)));
  };
}
