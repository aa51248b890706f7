import { without } from 'es-toolkit';
import { i18n } from '../../i18n';
import { DEFAULT_ACTOR_LISTS } from '../../triage/actors/defaultActorLists';
import type { ActorListKind } from '../../types/actor';
import type { Toast } from '../toast/toastSlice';
import { showToast } from '../toast/toastThunks';
import type { AppThunk } from '../types';
import { replaceActorList } from './replaceActorList';
import { updateActorLists } from './settingsThunks';

export function addLogins(kind: ActorListKind, newLogins: string[]): AppThunk<Promise<boolean>> {
  return editActorList(kind, logins => [...logins, ...newLogins], {
    kind: 'success',
    message: i18n.t('settings:actorList.added', { count: newLogins.length, login: newLogins[0] }),
    canUndo: newLogins.length > 0,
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
