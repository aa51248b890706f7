import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../types/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (_state, action: PayloadAction<Settings>) => action.payload,
  },
});

export const { settingsChanged } = settingsSlice.actions;
