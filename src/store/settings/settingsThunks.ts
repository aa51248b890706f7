import { readActorLists, writeActorLists } from '../../services/database/actorListRepository';
import type { ActorListKind, ActorLists } from '../../types/actor';
import type { Settings } from '../../types/settings';
import { showSaveFailure } from '../toast/toastThunks';
import type { AppThunk } from '../types';
import { actorListsChanged } from './actorListsSlice';
import { replaceActorList } from './replaceActorList';
import { settingsChanged } from './settingsSlice';

/** Resolves with false, after a toast, when the settings could not be stored. */
export function saveSettings(changes: Partial<Settings>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services, session }) => {
    const settings = { ...getState().settings, ...changes };
    try {
      await services.settingsStore.writeSettings(settings);
    } catch {
      dispatch(showSaveFailure());
      return false;
    }
    dispatch(settingsChanged(settings));
    if (changes.syncIntervalMin !== undefined) {
      session?.scheduler.setSyncInterval(changes.syncIntervalMin);
    }
    return true;
  };
}

/** Stores `logins` as the list `kind`. Resolves with false, after a toast, when storing fails. */
export function saveActorList(kind: ActorListKind, logins: string[]): AppThunk<Promise<boolean>> {
  return updateActorLists(actorLists => replaceActorList(actorLists, kind, logins));
}

/**
 * Applies `update` to the stored lists in one transaction, so that overlapping edits all take
 * effect, and reclassifies the cache. Resolves with false, after a toast, when storing fails.
 */
export function updateActorLists(
  update: (actorLists: ActorLists) => ActorLists,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const actorLists = await services.database.runTransaction(async transaction => {
        const updatedLists = update(await readActorLists(transaction));
        await writeActorLists(transaction, updatedLists);
        return updatedLists;
      });
      dispatch(actorListsChanged(actorLists));
      return true;
    } catch {
      dispatch(showSaveFailure());
      return false;
    }
  };
}
