import type { SqlDriver } from './sql'

/** The caller must have exclusive use of `driver` until the returned promise settles. */
export async function runInTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await driver.executeScript('BEGIN IMMEDIATE')
  try {
    const result = await operation()
    await driver.executeScript('COMMIT')
    return result
  } catch (error) {
    // After errors such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK itself fails.
    await driver.executeScript('ROLLBACK').catch(() => undefined)
    throw error
  }
}
