import { combineSlices } from '@reduxjs/toolkit';
import { inboxViewSlice } from './inbox/inboxViewSlice';
import { lockSlice } from './lock/lockSlice';
import { rulesSlice } from './rules/rulesSlice';
import { sessionSlice } from './session/sessionSlice';
import { actorListsSlice } from './settings/actorListsSlice';
import { settingsSlice } from './settings/settingsSlice';
import { syncSlice } from './sync/syncSlice';
import { threadsSlice } from './threads/threadsSlice';
import { toastSlice } from './toast/toastSlice';

export const rootReducer = combineSlices(
  actorListsSlice,
  inboxViewSlice,
  lockSlice,
  rulesSlice,
  sessionSlice,
  settingsSlice,
  syncSlice,
  threadsSlice,
  toastSlice,
);
