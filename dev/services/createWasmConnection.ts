import type { Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';
import type { SqlExecutor } from '../../src/types/services/database';

/** Real SQLite, compiled to WebAssembly. It runs the same SQL as the device. */
export function createWasmConnection(database: WasmDatabase): SqlExecutor {
  return {
    execute: async (sql, parameters) =>
      database.selectObjects(sql, parameters?.length ? parameters : undefined),
  };
}
