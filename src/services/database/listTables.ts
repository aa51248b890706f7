import type { SqlExecutor } from '../../types/services/database';

/** The names of the app's tables, apart from `excludedNames`, quoted for use in a statement. */
export async function listTables(
  executor: SqlExecutor,
  excludedNames: string[] = [],
): Promise<string[]> {
  const rows = await executor.execute(
    `SELECT printf('"%w"', name) AS identifier FROM sqlite_master
     WHERE type = 'table' AND name NOT GLOB 'sqlite_*'
       AND name NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(excludedNames)],
  );
  return rows.map(row => String(row.identifier));
}
