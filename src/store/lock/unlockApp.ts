import { i18n } from '../../i18n';
import { reportLaunchFailure, restoreSession } from '../session/launchApp';
import type { AppThunk } from '../types';
import { runAuthentication } from './lockTransitions';

/** Shows one prompt. The first unlock of a process also starts the stored session. */
export function unlockApp(): AppThunk {
  return (dispatch, getState) => {
    const isFirstUnlock = getState().session.status === 'launching';
    return dispatch(
      runAuthentication(() => dispatch(isFirstUnlock ? unlockStoredSession() : showUnlockPrompt())),
    );
  };
}

function showUnlockPrompt(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { services }) =>
    services.biometrics.authenticateUser(i18n.t('lock:prompts.unlock'));
}

/** The read of the protected token is the prompt. With no token to read, the app shows its own. */
function unlockStoredSession(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const loadResult = await services.tokenStore.loadCredentials();
    const isAuthenticated =
      loadResult === 'loaded' || (loadResult !== 'denied' && (await dispatch(showUnlockPrompt())));
    if (isAuthenticated) {
      await dispatch(restoreSession(loadResult)).catch((error: unknown) =>
        dispatch(reportLaunchFailure(error)),
      );
    }
    return isAuthenticated;
  };
}
