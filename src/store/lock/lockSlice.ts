import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The times between which a return to the app needs no authentication. `endTime` is exclusive. */
interface GracePeriod {
  startTime: number;
  endTime: number;
}

interface LockState {
  /** Set on entering the background, so that the first frame of a return shows no content. */
  isLocked: boolean;
  gracePeriod: GracePeriod | null;
  /** `due`: the lock screen prompts once the app is active. `failed`: it waits for Retry. */
  promptStatus: 'due' | 'open' | 'failed';
}

const initialState: LockState = { isLocked: false, gracePeriod: null, promptStatus: 'due' };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    appLocked(state, action: PayloadAction<GracePeriod | null>) {
      state.isLocked = true;
      state.gracePeriod = action.payload;
    },
    appUnlocked(state) {
      state.isLocked = false;
      state.gracePeriod = null;
    },
    promptStatusChanged(state, action: PayloadAction<LockState['promptStatus']>) {
      state.promptStatus = action.payload;
    },
  },
  selectors: {
    /** True while the lock screen hides the content, which includes all time in the background. */
    selectIsLocked: ({ isLocked }) => isLocked,
  },
});

export const { appLocked, appUnlocked, promptStatusChanged } = lockSlice.actions;
export const { selectIsLocked } = lockSlice.selectors;
