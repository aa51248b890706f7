import { readActorLists } from '../../services/database/actorListRepository';
import { countMutations } from '../../services/database/mutationRepository';
import { readSyncState } from '../../services/database/syncStateRepository';
import { readAllThreads } from '../../services/database/threadRepository';
import { createSyncSession } from '../../sync/createSyncSession';
import type { Account } from '../../types/account';
import { loadRules } from '../rules/loadRules';
import { actorListsChanged } from '../settings/actorListsSlice';
import { createSyncListener } from '../sync/createSyncListener';
import { pendingCountChanged, syncStateChanged } from '../sync/syncSlice';
import { threadsLoaded } from '../threads/threadsSlice';
import type { AppThunk } from '../types';
import { sessionStarted } from './sessionSlice';

/** Shows the cache of `account`, then starts to sync it. */
export function startSession(account: Account): AppThunk {
  return async (dispatch, getState, runtime) => {
    const { database } = runtime.services;
    await dispatch(loadRules());
    dispatch(actorListsChanged(await readActorLists(database)));
    dispatch(syncStateChanged(await readSyncState(database)));
    dispatch(pendingCountChanged(await countMutations(database)));
    dispatch(threadsLoaded(await readAllThreads(database)));
    dispatch(sessionStarted(account));
    runtime.session = createSyncSession(runtime.services, {
      viewerLogin: account.login,
      syncIntervalMin: getState().settings.syncIntervalMin,
      listener: createSyncListener(dispatch),
    });
  };
}

export function stopSession(): AppThunk<void> {
  return (_dispatch, _getState, runtime) => {
    runtime.session?.stop();
    runtime.session = null;
  };
}
