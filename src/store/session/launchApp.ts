import { readAccount } from '../../services/database/accountRepository';
import { migrateDatabase, NewerSchemaError } from '../../services/database/migrations';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { launchFailed, sessionExpired, signedOut } from './sessionSlice';
import { startSession } from './startSession';

/** Opens the stored data once per process. After a failure, another call tries again. */
export function launchApp(): AppThunk {
  return (dispatch, _getState, runtime) => {
    runtime.launch ??= dispatch(openStoredData()).catch((error: unknown) => {
      runtime.launch = null;
      dispatch(launchFailed(error instanceof NewerSchemaError ? 'newerSchema' : 'unreadable'));
    });
    return runtime.launch;
  };
}

function openStoredData(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const { database, settingsStore, tokenStore } = services;
    dispatch(settingsChanged(await settingsStore.readSettings()));
    await migrateDatabase(database);

    const account = await readAccount(database);
    if (!account) {
      // An iOS keychain item survives an uninstall.
      await tokenStore.deleteCredentials().catch(() => undefined);
      dispatch(signedOut());
      return;
    }

    const credentials = await tokenStore.readCredentials().catch(() => 'unavailable' as const);
    if (credentials === 'unavailable') {
      dispatch(signedOut());
      return;
    }
    await dispatch(startSession(account));
    if (credentials === null) {
      dispatch(sessionExpired());
    }
  };
}
