import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Lane } from '../../types/actor';

interface InboxViewState {
  lane: Lane;
}

const initialState: InboxViewState = { lane: 'humans' };

export const inboxViewSlice = createSlice({
  name: 'inboxView',
  initialState,
  reducers: {
    laneSelected(state, action: PayloadAction<Lane>) {
      state.lane = action.payload;
    },
  },
});

export const { laneSelected } = inboxViewSlice.actions;
