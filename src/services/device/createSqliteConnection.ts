import { open, type DB } from '@op-engineering/op-sqlite';
import type { SqlExecutor } from '../../types/services/database';

/** Opens the file on first use, so that a failure rejects a query and does not crash the launch. */
export function createSqliteConnection(): SqlExecutor {
  let connection: DB | undefined;
  return {
    async execute(sql, parameters) {
      connection ??= open({ name: 'trilane.sqlite' });
      const { rows } = await connection.execute(sql, parameters);
      return rows;
    },
  };
}
