import type { Revert } from '../../types/toggle';
import { saveSyncState } from '../saveSyncState';
import type { SyncContext } from '../SyncContext';

/** Reports the stored reverts once the user can see them, which can be in a later process. */
export async function reportReverts(
  context: SyncContext,
  unreportedReverts: Revert[],
): Promise<void> {
  if (unreportedReverts.length > 0 && context.appState.getStatus() === 'active') {
    context.listener.onMutationsReverted(unreportedReverts);
    await saveSyncState(context, { unreportedReverts: [] });
  }
}
