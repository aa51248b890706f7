import type { Services } from '../../types/services';
import { getStore } from '../createStore';
import { launchApp } from '../session/launchApp';
import type { AppThunk } from '../types';

/** The task uses the process's one store and session, so it never overlaps a foreground sync. */
export function defineBackgroundSync(services: Services): void {
  services.backgroundScheduler.defineTask(() => getStore(services).dispatch(syncInBackground()));
}

function syncInBackground(): AppThunk {
  return async (dispatch, _getState, runtime) => {
    await dispatch(launchApp());
    // No session starts when reading the token would need a prompt.
    await runtime.session?.runBackgroundWork();
  };
}
