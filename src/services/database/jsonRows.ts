import type { SqlExecutor, SqlValue } from '../../types/services/database';

type SingleRowTable = 'account' | 'sync_state' | 'actor_lists' | 'rules';

/** Parses the `json` column of each result row. Migrations keep it in the shape of `Value`. */
export async function selectJsonRows<Value>(
  executor: SqlExecutor,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Value[]> {
  const rows = await executor.execute(sql, parameters);
  return rows.map((row): Value => JSON.parse(String(row.json)));
}

export async function readSingleRow<Value>(
  executor: SqlExecutor,
  table: SingleRowTable,
): Promise<Value | null> {
  const [value] = await selectJsonRows<Value>(executor, `SELECT json FROM ${table}`);
  return value ?? null;
}

export async function writeSingleRow(
  executor: SqlExecutor,
  table: SingleRowTable,
  value: object,
): Promise<void> {
  await executor.execute(`INSERT OR REPLACE INTO ${table} (id, json) VALUES (1, ?)`, [
    JSON.stringify(value),
  ]);
}
