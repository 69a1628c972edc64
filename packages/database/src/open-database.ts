import { createTaskQueue, type ScheduleTask } from '@tallyword/core'

import { applyMigrations, getSchemaVersion } from './migrate'
import type { Database, SqlDriver, SqlExecutor, SqlValue } from './sql'
import { runInTransaction } from './transaction'

// With synchronous = NORMAL, a power loss could undo the last commits, such as class test answers.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
`

/** Configures and migrates the connection. On failure, closes `driver` and deletes nothing. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  try {
    // The version check comes first, because changing journal_mode writes to the file.
    const schemaVersion = await getSchemaVersion(driver)
    await driver.executeScript(CONNECTION_PRAGMAS)
    await applyMigrations(driver, schemaVersion)
  } catch (error) {
    await driver.close()
    throw error
  }

  // All callers share one connection. The queue keeps their statements out of each other's
  // transactions, which expo-sqlite's withTransactionAsync does not.
  const enqueueTask = createTaskQueue()
  const transaction = createExecutor(driver, (task) => task())
  return {
    ...createExecutor(driver, enqueueTask),
    runTransaction: (operation) =>
      enqueueTask(() => runInTransaction(driver, () => operation(transaction))),
  }
}

function createExecutor(driver: SqlDriver, scheduleTask: ScheduleTask): SqlExecutor {
  function run(sql: string, params: SqlValue[] = []): Promise<void> {
    return scheduleTask(() => driver.run(sql, params))
  }

  function getAll<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return scheduleTask(() => driver.getAll<Row>(sql, params))
  }

  async function getFirst<Row>(sql: string, params?: SqlValue[]): Promise<Row | null> {
    const [row] = await getAll<Row>(sql, params)
    return row ?? null
  }

  async function getOne<Row>(sql: string, params?: SqlValue[]): Promise<Row> {
    const row = await getFirst<Row>(sql, params)
    if (row === null) throw new Error(`Statement returned no row (sql: ${sql})`)
    return row
  }

  return { run, getAll, getFirst, getOne }
}
