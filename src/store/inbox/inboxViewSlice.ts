import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StateFilter } from '../../triage/stateFilters';
import type { Lane } from '../../types/actor';

interface InboxViewState {
  lane: Lane;
  stateFilter: StateFilter;
}

const initialState: InboxViewState = { lane: 'humans', stateFilter: 'active' };

export const inboxViewSlice = createSlice({
  name: 'inboxView',
  initialState,
  reducers: {
    stateFilterSelected(state, action: PayloadAction<StateFilter>) {
      state.stateFilter = action.payload;
    },
    laneSelected(state, action: PayloadAction<Lane>) {
      state.lane = action.payload;
    },
  },
});

export const { laneSelected, stateFilterSelected } = inboxViewSlice.actions;
