import type { SqlDriver } from '@tallyword/database'
import { openDatabaseAsync } from 'expo-sqlite'

const DATABASE_FILE_NAME = 'tallyword.db'

export async function openDeviceSqlDriver(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME)
  return {
    executeScript: (sql) => connection.execAsync(sql),
    run: async (sql, params) => {
      await connection.runAsync(sql, params)
    },
    getAll: (sql, params) => connection.getAllAsync(sql, params),
    close: () => connection.closeAsync(),
  }
}
