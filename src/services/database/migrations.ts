import type { Database } from '../../types/services/database';

/** Entry N upgrades schema version N to N + 1. Append only: released entries never change. */
export const MIGRATIONS: string[][] = [
  [
    'CREATE TABLE account (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL)',
    'CREATE TABLE sync_state (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL)',
    'CREATE TABLE actor_lists (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL)',
    'CREATE TABLE rules (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL)',
    `CREATE TABLE pr_cache (
       notification_id TEXT PRIMARY KEY, json TEXT NOT NULL, fetched_at INTEGER NOT NULL
     )`,
    'CREATE TABLE notifications (id TEXT PRIMARY KEY, json TEXT NOT NULL)',
    "CREATE INDEX notifications_by_enrichment ON notifications (json ->> 'enrichmentStatus')",
    "CREATE INDEX notifications_by_snooze ON notifications (json ->> 'snoozedUntil')",
    'CREATE TABLE mutation_queue (id INTEGER PRIMARY KEY AUTOINCREMENT, json TEXT NOT NULL)',
  ],
];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database schema version ${storedVersion} is newer than supported version ${supportedVersion}.`,
    );
    this.name = 'NewerSchemaError';
  }
}

/** Runs each pending migration in its own transaction, together with its version update. */
export async function migrateDatabase(
  database: Database,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  const [versionRow] = await database.execute('PRAGMA user_version');
  const storedVersion = Number(versionRow?.user_version);
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  for (const [offset, statements] of migrations.slice(storedVersion).entries()) {
    await database.runTransaction(async transaction => {
      for (const statement of statements) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  }
}
