import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../types/account';

export type StorageProblem = 'unreadable' | 'newerSchema';

interface SessionState {
  status: 'launching' | 'signedOut' | 'active' | 'expired';
  account: Account | null;
  storageProblem: StorageProblem | null;
}

const initialState: SessionState = { status: 'launching', account: null, storageProblem: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedOut: (): SessionState => ({ ...initialState, status: 'signedOut' }),
    sessionStarted: (_state, action: PayloadAction<Account>): SessionState => ({
      ...initialState,
      status: 'active',
      account: action.payload,
    }),
    sessionExpired(state) {
      state.status = 'expired';
    },
    launchFailed(state, action: PayloadAction<StorageProblem>) {
      state.storageProblem = action.payload;
    },
  },
});

export const { signedOut, sessionStarted, sessionExpired, launchFailed } = sessionSlice.actions;
