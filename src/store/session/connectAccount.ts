import { replaceAccount } from '../../services/database/accountRepository';
import type { Account, Credentials } from '../../types/account';
import type { AppThunk } from '../types';
import { signedOut } from './sessionSlice';
import { startSession, stopSession } from './startSession';

/**
 * Replaces the current session. This is a plain thunk because `createAsyncThunk` would copy
 * `credentials` into its actions.
 */
export function connectAccount(account: Account, credentials: Credentials): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(stopSession());
    try {
      // The account comes first, so that a token is never stored beside another account's queue.
      await services.database.runTransaction(transaction => replaceAccount(transaction, account));
      await services.tokenStore.writeCredentials(credentials);
      await dispatch(startSession(account));
    } catch (error) {
      dispatch(signedOut());
      throw error;
    }
  };
}
