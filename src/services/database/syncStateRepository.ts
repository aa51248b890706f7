import type { SqlExecutor } from '../../types/services/database';
import { INITIAL_SYNC_STATE, type SyncState } from '../../types/sync';
import { readSingleRow, writeSingleRow } from './jsonRows';

export async function readSyncState(executor: SqlExecutor): Promise<SyncState> {
  return (await readSingleRow<SyncState>(executor, 'sync_state')) ?? INITIAL_SYNC_STATE;
}

export function writeSyncState(executor: SqlExecutor, syncState: SyncState): Promise<void> {
  return writeSingleRow(executor, 'sync_state', syncState);
}
