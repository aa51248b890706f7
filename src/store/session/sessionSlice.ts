import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account, RevocationResult } from '../../types/account';

export type StorageProblem = 'unreadable' | 'newerSchema';

interface SessionState {
  /** With the lock on, `launching` lasts until the first unlock. */
  status: 'launching' | 'signedOut' | 'active' | 'expired' | 'wiping';
  account: Account | null;
  storageProblem: StorageProblem | null;
  /** The outcome of the wipe that led to `signedOut`. `revocation` is null until GitHub responds. */
  lastWipe: { isComplete: boolean; revocation: RevocationResult | null } | null;
}

const initialState: SessionState = {
  status: 'launching',
  account: null,
  storageProblem: null,
  lastWipe: null,
};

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
    storageOpened(state) {
      state.storageProblem = null;
    },
    launchFailed(state, action: PayloadAction<StorageProblem>) {
      state.storageProblem = action.payload;
    },
    wipeStarted: (): SessionState => ({ ...initialState, status: 'wiping' }),
    /** The root reducer also resets every other slice. */
    wipeFinished: (_state, action: PayloadAction<{ isComplete: boolean }>): SessionState => ({
      ...initialState,
      status: 'signedOut',
      lastWipe: { ...action.payload, revocation: null },
    }),
    revocationSettled({ lastWipe }, action: PayloadAction<RevocationResult>) {
      if (lastWipe) {
        lastWipe.revocation = action.payload;
      }
    },
  },
});

export const {
  signedOut,
  sessionStarted,
  sessionExpired,
  storageOpened,
  launchFailed,
  wipeStarted,
  wipeFinished,
  revocationSettled,
} = sessionSlice.actions;
