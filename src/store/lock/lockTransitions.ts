import type { AppStatus } from '../../types/services/platform';
import type { AppThunk } from '../types';
import { appLocked, appUnlocked, promptStatusChanged } from './lockSlice';

/** Android's passcode screen reports its result just before the app is active again. */
const PROMPT_RETURN_TIMEOUT_SEC = 2;

/** A return to the app within `gracePeriodSec` removes the lock with no prompt. */
export function lockApp(gracePeriodSec: number = 0): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    const startTime = services.clock.getTime();
    const endTime = startTime + gracePeriodSec * 1000;
    services.tokenStore.suspendWrites();
    dispatch(appLocked(gracePeriodSec > 0 ? { startTime, endTime } : null));
  };
}

function removeLock(): AppThunk<void> {
  return (dispatch, _getState, { services, session }) => {
    dispatch(appUnlocked());
    void services.tokenStore.resumeWrites();
    // A sync that needed a token refresh could not run while the app was locked.
    void session?.scheduler.requestSync('foreground');
  };
}

/** `inactive` changes nothing, because a biometric prompt causes it too. */
export function applyAppStatus(appStatus: AppStatus): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    const { lock, settings } = getState();
    if (!settings.lockEnabled) {
      // With no unlock to wait for, a failed keychain write is retried here.
      void services.tokenStore.resumeWrites();
    } else if (appStatus === 'background') {
      if (!lock.isLocked) {
        dispatch(lockApp(settings.lockTimeoutSec));
      }
      if (lock.promptStatus === 'failed') {
        dispatch(promptStatusChanged('due'));
      }
    } else if (appStatus === 'active' && lock.gracePeriod) {
      const { startTime, endTime } = lock.gracePeriod;
      const now = services.clock.getTime();
      dispatch(now >= startTime && now < endTime ? removeLock() : lockApp());
    }
  };
}

/** Runs `showPrompt`, unless a prompt is open, and unlocks the app when it resolves with true. */
export function runAuthentication(showPrompt: () => Promise<boolean>): AppThunk {
  return async (dispatch, getState, { services }) => {
    if (getState().lock.promptStatus === 'open') {
      return;
    }
    dispatch(promptStatusChanged('open'));
    if (!(await showPrompt())) {
      dispatch(promptStatusChanged('failed'));
      return;
    }
    const { lockEnabled, lockTimeoutSec } = getState().settings;
    if (lockEnabled && services.appState.getStatus() === 'background') {
      dispatch(lockApp(Math.max(lockTimeoutSec, PROMPT_RETURN_TIMEOUT_SEC)));
    } else {
      dispatch(removeLock());
    }
    dispatch(promptStatusChanged('due'));
  };
}
