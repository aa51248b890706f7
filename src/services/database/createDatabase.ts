import { Mutex } from 'async-mutex';
import type { Database, DatabaseFile, SqlConnection } from '../../types/services/database';

/** Serializes access to one SQLite connection, so no statement joins another caller's transaction. */
export function createDatabase(connection: SqlConnection): Database & DatabaseFile {
  const mutex = new Mutex();
  return {
    execute: (sql, parameters) => mutex.runExclusive(() => connection.execute(sql, parameters)),
    deleteFile: () => mutex.runExclusive(() => connection.deleteFile()),
    runTransaction: operation =>
      mutex.runExclusive(async () => {
        await connection.execute('BEGIN IMMEDIATE');
        try {
          const result = await operation(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already.
          await connection.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
