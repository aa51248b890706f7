import type { Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection } from '../../src/types/services/database';

/** Real SQLite, compiled to WebAssembly. It runs the same SQL as the device. */
export function createWasmConnection(database: WasmDatabase): SqlConnection {
  return {
    execute: async (sql, parameters) =>
      database.selectObjects(sql, parameters?.length ? parameters : undefined),
    // There is no file, so this discards the schema without parsing it and rebuilds the pages.
    async deleteFile() {
      database.exec(`PRAGMA writable_schema = ON; DELETE FROM sqlite_master;
        PRAGMA writable_schema = RESET; PRAGMA user_version = 0; VACUUM`);
    },
  };
}
