import { UnsupportedSchemaVersionError } from './errors'
import { MIGRATIONS } from './migrations'
import type { SqlDriver } from './sql'
import { runInTransaction } from './transaction'

/** Returns the number of applied migrations. Rejects if a newer release wrote the database. */
export async function getSchemaVersion(driver: SqlDriver): Promise<number> {
  const [row] = await driver.getAll<{ user_version: number }>('PRAGMA user_version', [])
  const schemaVersion = row?.user_version ?? 0
  if (schemaVersion > MIGRATIONS.length) {
    throw new UnsupportedSchemaVersionError(schemaVersion, MIGRATIONS.length)
  }
  return schemaVersion
}

/** Applies each migration after `schemaVersion` in one transaction with its version number. */
export async function applyMigrations(driver: SqlDriver, schemaVersion: number): Promise<void> {
  for (const [index, script] of MIGRATIONS.entries()) {
    const migrationVersion = index + 1
    if (migrationVersion <= schemaVersion) continue
    await runInTransaction(driver, () =>
      driver.executeScript(`${script}; PRAGMA user_version = ${migrationVersion}`),
    )
  }
}
