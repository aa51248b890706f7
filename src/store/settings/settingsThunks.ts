import type { Settings } from '../../types/settings';
import { showSaveFailure } from '../toast/toastThunks';
import type { AppThunk } from '../types';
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
