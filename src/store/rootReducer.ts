import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { inboxViewSlice } from './inbox/inboxViewSlice';
import { lockSlice } from './lock/lockSlice';
import { rulesSlice } from './rules/rulesSlice';
import { sessionSlice, wipeFinished } from './session/sessionSlice';
import { actorListsSlice } from './settings/actorListsSlice';
import { settingsSlice } from './settings/settingsSlice';
import { syncSlice } from './sync/syncSlice';
import { threadsSlice } from './threads/threadsSlice';
import { toastSlice } from './toast/toastSlice';

const combinedReducer = combineSlices(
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

type CombinedState = ReturnType<typeof combinedReducer>;

/** A wipe returns every slice to its initial state. */
export function rootReducer(
  state: CombinedState | undefined,
  action: UnknownAction,
): CombinedState {
  return combinedReducer(wipeFinished.match(action) ? undefined : state, action);
}
