import { replaceAccount } from '../../services/database/accountRepository';
import { migrateDatabase } from '../../services/database/migrations';
import type { Account, Credentials } from '../../types/account';
import { refreshInbox } from '../sync/refreshInbox';
import { toastDismissed } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { signedOut } from './sessionSlice';
import { startSession, stopSession } from './startSession';

/**
 * Replaces the current session. This is a plain thunk because `createAsyncThunk` would copy
 * `credentials` into its actions.
 */
export function connectAccount(account: Account, credentials: Credentials): AppThunk {
  return async (dispatch, getState, { services: { tokenStore } }) => {
    const isReconnect = getState().session.account?.id === account.id;
    dispatch(stopSession());
    try {
      // In this order, a token is never stored while another account's queue exists.
      await tokenStore.deleteCredentials();
      await dispatch(storeAccount(account));
      await tokenStore.writeCredentials(credentials);
      await dispatch(startSession(account));
    } catch (error) {
      dispatch(signedOut());
      throw error;
    }
    if (isReconnect) {
      // The new token can have access to older threads, which a poll would not list.
      void dispatch(refreshInbox());
    }
  };
}

function storeAccount(account: Account): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const { alertNotifier, database, imageCache, settingsStore } = services;
    // A wipe leaves no tables.
    await migrateDatabase(database);
    const isDifferentAccount = await database.runTransaction(transaction =>
      replaceAccount(transaction, account),
    );
    if (isDifferentAccount) {
      dispatch(toastDismissed());
      await Promise.allSettled([alertNotifier.clearNotifications(), imageCache.clearImages()]);
    }
    // The retry of an incomplete wipe would delete the new account at the next launch.
    if (await settingsStore.isWipePending()) {
      await settingsStore.clearStorage();
    }
  };
}
