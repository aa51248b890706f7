import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_ACTOR_LISTS } from '../../triage/actors/defaultActorLists';
import type { ActorLists } from '../../types/actor';

export const actorListsSlice = createSlice({
  name: 'actorLists',
  initialState: DEFAULT_ACTOR_LISTS,
  reducers: {
    actorListsChanged: (_state, action: PayloadAction<ActorLists>) => action.payload,
  },
});

export const { actorListsChanged } = actorListsSlice.actions;
