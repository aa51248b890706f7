import type { SqlExecutor } from '../../types/services/database';
import type { EnrichmentStatus, Thread } from '../../types/thread';
import { selectJsonRows } from './jsonRows';

// A list is bound as one JSON parameter, so any number of rows costs one native call.

export function readAllThreads(executor: SqlExecutor): Promise<Thread[]> {
  return selectJsonRows(executor, 'SELECT json FROM notifications');
}

export async function readThreadsById(
  executor: SqlExecutor,
  ids: string[],
): Promise<Map<string, Thread>> {
  const threads = await selectJsonRows<Thread>(
    executor,
    'SELECT json FROM notifications WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return new Map(threads.map(thread => [thread.id, thread]));
}

export async function readThread(executor: SqlExecutor, id: string): Promise<Thread | undefined> {
  return (await readThreadsById(executor, [id])).get(id);
}

export function readThreadsByEnrichmentStatus(
  executor: SqlExecutor,
  statuses: EnrichmentStatus[],
): Promise<Thread[]> {
  return selectJsonRows(
    executor,
    `SELECT json FROM notifications
     WHERE json ->> 'enrichmentStatus' IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(statuses)],
  );
}

export function readThreadsUpdatedBefore(executor: SqlExecutor, time: number): Promise<Thread[]> {
  return selectJsonRows(executor, "SELECT json FROM notifications WHERE json ->> 'updatedAt' < ?", [
    time,
  ]);
}

export async function readThreadIdsNotDoneRemotely(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute(
    "SELECT id FROM notifications WHERE NOT json ->> 'doneRemotely'",
  );
  return rows.map(row => String(row.id));
}

/** Earliest first. */
export async function readSnoozeTimes(
  executor: SqlExecutor,
): Promise<{ threadId: string; snoozedUntil: number }[]> {
  const rows = await executor.execute(
    `SELECT id, json ->> 'snoozedUntil' AS snoozedUntil FROM notifications
     WHERE snoozedUntil > 0 ORDER BY snoozedUntil`,
  );
  return rows.map(row => ({ threadId: String(row.id), snoozedUntil: Number(row.snoozedUntil) }));
}

export async function writeThreads(executor: SqlExecutor, threads: Thread[]): Promise<void> {
  await executor.execute(
    "INSERT OR REPLACE INTO notifications (id, json) SELECT value ->> 'id', value FROM json_each(?)",
    [JSON.stringify(threads)],
  );
}

export async function deleteThreads(executor: SqlExecutor, ids: string[]): Promise<void> {
  await executor.execute('DELETE FROM notifications WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
