import { without } from 'es-toolkit';
import { i18n } from '../../i18n';
import { readActorLists, writeActorLists } from '../../services/database/actorListRepository';
import { DEFAULT_ACTOR_LISTS } from '../../triage/actors/defaultActorLists';
import type { ActorListKind, ActorLists } from '../../types/actor';
import type { Toast } from '../toast/toastSlice';
import { showSaveFailure, showToast } from '../toast/toastThunks';
import type { AppThunk } from '../types';
import { actorListsChanged } from './actorListsSlice';
import { replaceActorList } from './replaceActorList';

export function addLogins(kind: ActorListKind, newLogins: string[]): AppThunk<Promise<boolean>> {
  return editActorList(kind, logins => [...logins, ...newLogins], {
    kind: 'success',
    message: i18n.t('settings:actorList.added', { count: newLogins.length, login: newLogins[0] }),
    canUndo: newLogins.length > 0,
  });
}

/** Moves `login` to the list `kind`. */
export function reclassifyActor(login: string, kind: ActorListKind): AppThunk<Promise<boolean>> {
  return editActorList(kind, logins => [...logins, login], {
    kind: 'success',
    message: i18n.t(`explanation:treatedAs.${kind}`, { login }),
    canUndo: true,
  });
}

export function removeLogin(kind: ActorListKind, login: string): AppThunk<Promise<boolean>> {
  return editActorList(kind, logins => without(logins, login), {
    kind: 'delete',
    message: i18n.t('settings:actorList.removed', { login }),
    canUndo: true,
  });
}

export function restoreDefaultLogins(kind: ActorListKind): AppThunk<Promise<boolean>> {
  return editActorList(kind, () => DEFAULT_ACTOR_LISTS[kind], {
    kind: 'success',
    message: i18n.t('settings:actorList.restore.done'),
    canUndo: true,
  });
}

/** Stores the result of `edit` and shows `toast`. Resolves with false when storing fails. */
function editActorList(
  kind: ActorListKind,
  edit: (logins: string[]) => string[],
  toast: Toast,
): AppThunk<Promise<boolean>> {
  return async dispatch => {
    let undo: AppThunk<unknown> | undefined;
    const isStored = await dispatch(
      updateActorLists(previousLists => {
        // Undo restores both lists, because an edit can take a login from the other list.
        undo = updateActorLists(() => previousLists);
        return replaceActorList(previousLists, kind, edit(previousLists[kind]));
      }),
    );
    if (isStored) {
      dispatch(showToast(toast.kind, toast.message, toast.canUndo ? undo : undefined));
    }
    return isStored;
  };
}

/**
 * Applies `update` to the stored lists in one transaction, so that overlapping edits all take
 * effect, and reclassifies the cache. Resolves with false, after a toast, when storing fails.
 */
function updateActorLists(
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
