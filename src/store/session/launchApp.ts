import { noop } from 'es-toolkit';
import { readAccount } from '../../services/database/accountRepository';
import { migrateDatabase, NewerSchemaError } from '../../services/database/migrations';
import type { LoadResult } from '../../types/services/tokenStore';
import { applyAppStatus, lockApp } from '../lock/lockTransitions';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { disconnectAccount } from './disconnectAccount';
import { launchFailed, sessionExpired, signedOut, storageOpened } from './sessionSlice';
import { startSession } from './startSession';

/**
 * Opens the stored data once per process. After a failure, another call tries again. It never
 * prompts: with the lock on, it leaves the app locked and without a session.
 */
export function launchApp(): AppThunk {
  return (dispatch, getState, runtime) => {
    const { appState } = runtime.services;
    runtime.appStateSubscription ??= appState.subscribe(appStatus => {
      dispatch(applyAppStatus(appStatus));
      // This runs a deferred launch. A reported failure waits for the user's retry.
      if (appStatus === 'active' && !getState().session.storageProblem) {
        void dispatch(launchApp());
      }
    });

    const isForegroundLaunch = appState.getStatus() === 'active';
    runtime.launch ??= dispatch(openStoredData(isForegroundLaunch)).catch((error: unknown) =>
      dispatch(isForegroundLaunch ? reportLaunchFailure(error) : deferLaunch()),
    );
    return runtime.launch;
  };
}

export function reportLaunchFailure(error: unknown): AppThunk<void> {
  return (dispatch, _getState, runtime) => {
    runtime.launch = null;
    dispatch(launchFailed(error instanceof NewerSchemaError ? 'newerSchema' : 'unreadable'));
  };
}

/** A locked phone can refuse its keychain and its files, so the launch repeats in the foreground. */
function deferLaunch(): AppThunk<void> {
  return (dispatch, _getState, runtime) => {
    runtime.launch = null;
    if (runtime.services.appState.getStatus() === 'active') {
      void dispatch(launchApp());
    }
  };
}

function openStoredData(isForegroundLaunch: boolean): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const { database, settingsStore, tokenStore } = services;
    if (await settingsStore.isWipePending()) {
      await dispatch(disconnectAccount());
      return;
    }
    const settings = await settingsStore.readSettings();
    await migrateDatabase(database);
    dispatch(storageOpened());
    dispatch(settingsChanged(settings));
    tokenStore.setProtection(settings.lockEnabled);
    if (settings.lockEnabled) {
      dispatch(lockApp());
      return;
    }

    const loadResult = await tokenStore.loadCredentials();
    if (loadResult === 'unavailable' && !isForegroundLaunch) {
      throw new Error('The keychain is unavailable during a launch in the background.');
    }
    await dispatch(restoreSession(loadResult));
  };
}

export function restoreSession(loadResult: LoadResult): AppThunk {
  return async (dispatch, _getState, { services: { database, tokenStore } }) => {
    const account = await readAccount(database);
    if (!account) {
      // An iOS keychain item survives an uninstall.
      await tokenStore.deleteCredentials().catch(noop);
    }
    if (!account || loadResult === 'unavailable') {
      dispatch(signedOut());
      return;
    }
    await dispatch(startSession(account));
    if (loadResult === 'missing') {
      dispatch(sessionExpired());
    }
  };
}
