import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Toast = { kind: 'error'; error: 'linkFailed' | 'saveFailed' };

const initialState: { current: Toast | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (_state, action: PayloadAction<Toast>) => ({ current: action.payload }),
    toastDismissed: () => initialState,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
