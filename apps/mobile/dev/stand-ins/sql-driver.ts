import type { SqlDriver } from '@tallyword/database'

import { openDeviceSqlDriver } from '../../src/platform/device/sql-driver'
import { createObservableValue } from '../../test/fakes/observable-value'

export const STORAGE_MODES = ['working', 'full', 'unreadable', 'stalled'] as const

const WRITE_STATEMENT = /\b(INSERT|UPDATE|DELETE)\b/

export const storageMode = createObservableValue<(typeof STORAGE_MODES)[number]>('working')

// A browser allows one connection to the database file, so it stays open across relaunches.
const deviceDriver = openDeviceSqlDriver()

function waitForStorageModeChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = storageMode.subscribe(() => {
      unsubscribe()
      resolve()
    })
  })
}

async function getDriverForStatement(sql: string): Promise<SqlDriver> {
  if (storageMode.getValue() === 'stalled') await waitForStorageModeChange()
  const mode = storageMode.getValue()
  if (mode === 'unreadable' || (mode === 'full' && WRITE_STATEMENT.test(sql))) {
    throw new Error(`Simulated SQLite failure (storageMode: ${mode})`)
  }
  return deviceDriver
}

/** Real expo-sqlite, with the faults that the panel's storage mode selects. */
export function openSqlDriver(): Promise<SqlDriver> {
  return Promise.resolve({
    executeScript: async (sql) => (await getDriverForStatement(sql)).executeScript(sql),
    run: async (sql, params) => (await getDriverForStatement(sql)).run(sql, params),
    getAll: async (sql, params) => (await getDriverForStatement(sql)).getAll(sql, params),
    close: () => Promise.resolve(),
  })
}
