import {
  migrateDatabase,
  MIGRATIONS,
  NewerSchemaError,
} from '../../../src/services/database/migrations';
import { device } from '../../support/environment';

const FIRST_MIGRATION = ['CREATE TABLE items (name TEXT)', "INSERT INTO items VALUES ('kept')"];

let database;

beforeEach(() => {
  ({ database } = device.createServices());
});

test('brings an empty database to the current version', async () => {
  await migrateDatabase(database);

  expect(await database.execute('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

test('runs only the migrations after the stored version', async () => {
  await migrateDatabase(database, [FIRST_MIGRATION]);

  await migrateDatabase(database, [FIRST_MIGRATION, ['ALTER TABLE items ADD size INTEGER']]);

  expect(await database.execute('SELECT * FROM items')).toEqual([{ name: 'kept', size: null }]);
});

test('rolls back a migration that fails', async () => {
  await expect(
    migrateDatabase(database, [FIRST_MIGRATION, ['DELETE FROM items', 'INVALID SQL']]),
  ).rejects.toThrow(/syntax error/);

  expect(await database.execute('SELECT * FROM items')).toEqual([{ name: 'kept' }]);
  expect(await database.execute('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

test('rejects a database with a newer schema', async () => {
  await database.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(migrateDatabase(database)).rejects.toThrow(NewerSchemaError);
});
