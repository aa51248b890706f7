import { difference, uniq } from 'es-toolkit';
import { writeActorLists } from '../../services/database/actorListRepository';
import type { ActorListKind, ActorLists } from '../../types/actor';
import type { Settings } from '../../types/settings';
import { showSaveFailure } from '../toast/toastThunks';
import type { AppThunk } from '../types';
import { actorListsChanged } from './actorListsSlice';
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

/**
 * Replaces one list and removes its logins from the other, which reclassifies the cache. Resolves
 * with false, after a toast, when the lists could not be stored.
 */
export function saveActorList(kind: ActorListKind, logins: string[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const { ai, bot } = getState().actorLists;
    const list = uniq(logins.map(login => login.toLowerCase())).sort();
    const actorLists: ActorLists = {
      ai: difference(ai, list),
      bot: difference(bot, list),
      [kind]: list,
    };
    try {
      await writeActorLists(services.database, actorLists);
    } catch {
      dispatch(showSaveFailure());
      return false;
    }
    dispatch(actorListsChanged(actorLists));
    return true;
  };
}
