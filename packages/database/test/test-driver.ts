import BetterSqlite3 from 'better-sqlite3'

import { openDatabase, type Database, type SqlDriver, type SqlValue } from '../src'

export interface TestDriver extends SqlDriver {
  /** The number of driver calls so far, BEGIN and COMMIT included. */
  getStatementCount: () => number
  /** Rejects each write whose SQL matches `sqlPattern` (default: all) until `restoreWrites`. */
  failWrites: (sqlPattern?: RegExp) => void
  restoreWrites: () => void
}

export function createTestDriver(filePath = ':memory:'): TestDriver {
  const connection = new BetterSqlite3(filePath)
  // expo-sqlite opens with foreign keys off, while better-sqlite3 is compiled with them on.
  connection.pragma('foreign_keys = OFF')
  let statementCount = 0
  let failingSqlPattern: RegExp | null = null

  async function executeStatement<Result>(operation: () => Result): Promise<Result> {
    statementCount += 1
    try {
      return operation()
    } catch (error) {
      // The native addon keeps the error class of the first Jest realm that loaded it.
      throw new Error((error as Error).message)
    }
  }

  function prepareStatement(sql: string): BetterSqlite3.Statement {
    const statement = connection.prepare(sql)
    if (!statement.readonly && failingSqlPattern?.test(sql)) {
      throw new Error('database or disk is full')
    }
    return statement
  }

  return {
    executeScript: async (sql) => {
      await executeStatement(() => connection.exec(sql))
    },
    run: async (sql, params) => {
      await executeStatement(() => prepareStatement(sql).run(params))
    },
    getAll: <Row>(sql: string, params: SqlValue[]) =>
      executeStatement(() => prepareStatement(sql).all(params) as Row[]),
    close: async () => {
      connection.close()
    },
    getStatementCount: () => statementCount,
    failWrites: (sqlPattern = /./) => {
      failingSqlPattern = sqlPattern
    },
    restoreWrites: () => {
      failingSqlPattern = null
    },
  }
}

export interface TestDatabase extends Database {
  driver: TestDriver
}

/** Returns a migrated database, in memory unless `filePath` is given. */
export async function openTestDatabase(filePath?: string): Promise<TestDatabase> {
  const driver = createTestDriver(filePath)
  return { ...(await openDatabase(driver)), driver }
}
