import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `covered`: the app is in the background, and its return decides whether the timeout has elapsed. */
export type LockStatus = 'unlocked' | 'covered' | 'locked';

const initialState: { status: LockStatus } = { status: 'unlocked' };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockStatusChanged: (_state, action: PayloadAction<LockStatus>) => ({ status: action.payload }),
  },
  selectors: {
    /** True while the lock screen hides the content. */
    selectIsLocked: ({ status }) => status !== 'unlocked',
  },
});

export const { lockStatusChanged } = lockSlice.actions;
export const { selectIsLocked } = lockSlice.selectors;
