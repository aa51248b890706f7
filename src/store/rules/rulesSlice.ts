import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Rule } from '../../types/rule';

/** In evaluation order. */
const initialState: Rule[] = [];

export const rulesSlice = createSlice({
  name: 'rules',
  initialState,
  reducers: {
    rulesChanged: (_state, action: PayloadAction<Rule[]>) => action.payload,
  },
});

export const { rulesChanged } = rulesSlice.actions;
