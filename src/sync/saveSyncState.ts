import { readSyncState, writeSyncState } from '../services/database/syncStateRepository';
import type { SyncState } from '../types/sync';
import type { SyncContext } from './SyncContext';

export async function saveSyncState(
  context: SyncContext,
  changes: Partial<SyncState>,
): Promise<void> {
  const syncState = await context.database.runTransaction(async transaction => {
    const updatedState = { ...(await readSyncState(transaction)), ...changes };
    await writeSyncState(transaction, updatedState);
    return updatedState;
  });
  context.listener.onSyncStateSaved(syncState);
}
