export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

export interface SqlExecutor {
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}

export interface DatabaseFile {
  /** Deletes the file and its journals, even when corrupt. The next statement creates a new file. */
  deleteFile(): Promise<void>;
}

export type SqlConnection = SqlExecutor & DatabaseFile;

export interface Database extends SqlExecutor {
  /** Commits when `operation` resolves and rolls back when it rejects. Transactions never overlap. */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
