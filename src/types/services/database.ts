export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

export interface SqlExecutor {
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}

export interface Database extends SqlExecutor {
  /** Commits when `operation` resolves and rolls back when it rejects. Transactions never overlap. */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
