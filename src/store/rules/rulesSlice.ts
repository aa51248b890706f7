import { createSlice } from '@reduxjs/toolkit';
import type { Rule } from '../../types/rule';

const initialState: Rule[] = [];

export const rulesSlice = createSlice({ name: 'rules', initialState, reducers: {} });
