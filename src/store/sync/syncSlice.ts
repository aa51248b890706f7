import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_SYNC_STATE, type SyncProgress, type SyncState } from '../../types/sync';

interface SyncSliceState extends SyncState {
  progress: SyncProgress | null;
  isRefreshing: boolean;
  /** Length of the mutation queue. */
  pendingCount: number;
}

const initialState: SyncSliceState = {
  ...INITIAL_SYNC_STATE,
  progress: null,
  isRefreshing: false,
  pendingCount: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStateChanged: (state, action: PayloadAction<Partial<SyncState>>) => ({
      ...state,
      ...action.payload,
    }),
    syncProgressChanged(state, action: PayloadAction<SyncProgress | null>) {
      state.progress = action.payload;
    },
    pendingCountChanged(state, action: PayloadAction<number>) {
      state.pendingCount = action.payload;
    },
    refreshingChanged(state, action: PayloadAction<boolean>) {
      state.isRefreshing = action.payload;
    },
  },
});

export const { syncStateChanged, syncProgressChanged, pendingCountChanged, refreshingChanged } =
  syncSlice.actions;
