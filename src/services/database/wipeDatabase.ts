import type { Database, DatabaseFile } from '../../types/services/database';
import { listTables } from './listTables';

/** Leaves a database of schema version 0, with no row in its free pages or its write-ahead log. */
export async function wipeDatabase(database: Database, file: DatabaseFile): Promise<void> {
  try {
    await database.runTransaction(async transaction => {
      for (const table of await listTables(transaction)) {
        await transaction.execute(`DROP TABLE ${table}`);
      }
      await transaction.execute('PRAGMA user_version = 0');
    });
    await database.execute('VACUUM');
    await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  } catch {
    // The statements fail on a corrupt file, and on a disk with no space for their journal.
    await file.deleteFile();
  }
}
