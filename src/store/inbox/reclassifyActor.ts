import { i18n } from '../../i18n';
import type { ActorListKind } from '../../types/actor';
import { saveActorList, updateActorLists } from '../settings/settingsThunks';
import { showToast } from '../toast/toastThunks';
import type { AppThunk } from '../types';

/** Moves `login` to the list of `kind`, with an Undo that restores both lists. */
export function reclassifyActor(login: string, kind: ActorListKind): AppThunk {
  return async (dispatch, getState) => {
    const previousLists = getState().actorLists;
    const undo = updateActorLists(() => previousLists);
    if (await dispatch(saveActorList(kind, [...previousLists[kind], login]))) {
      dispatch(showToast('success', i18n.t(`explanation:treatedAs.${kind}`, { login }), undo));
    }
  };
}
