import { loadSqlite } from '../../dev/services/NodeEnvironment';
import { device, environment } from './environment';

/** Every byte of the database file, including its free pages. */
export async function exportDatabaseBytes() {
  const sqlite = await loadSqlite();
  return Buffer.from(sqlite.capi.sqlite3_js_db_export(environment.sqliteDatabase));
}

export function getTableNames() {
  return environment.sqliteDatabase.selectValues(
    "SELECT name FROM sqlite_master WHERE name NOT GLOB 'sqlite_*'",
  );
}

export function getStoredSettings() {
  return [...device.platform.settingsStorage.items.values()];
}
