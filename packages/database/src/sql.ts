export type SqlValue = string | number | null

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in tests. */
export interface SqlDriver {
  /** Runs one or more statements that take no parameters. */
  executeScript: (sql: string) => Promise<void>
  run: (sql: string, params: SqlValue[]) => Promise<void>
  getAll: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>
  close: () => Promise<void>
}

/** Runs single statements. `params` are bound to the `?` placeholders in order. */
export interface SqlExecutor {
  run: (sql: string, params?: SqlValue[]) => Promise<void>
  getAll: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>
  /** Returns the first row, or null if there is none. */
  getFirst: <Row>(sql: string, params?: SqlValue[]) => Promise<Row | null>
  /** Returns the first row, and rejects if there is none. For aggregates and `RETURNING`. */
  getOne: <Row>(sql: string, params?: SqlValue[]) => Promise<Row>
}

export interface Database extends SqlExecutor {
  /**
   * Commits if `operation` resolves and rolls back if it rejects. `operation` must use its
   * `transaction` argument: a call on the database would be queued behind it and never run.
   */
  runTransaction: <Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ) => Promise<Result>
}
