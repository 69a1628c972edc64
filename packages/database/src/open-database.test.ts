import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { getItems, openDatabase, UnsupportedSchemaVersionError } from '.'
import { createTestDriver, openTestDatabase, seedWordList } from '../test'
import { MIGRATIONS } from './migrations'

describe('opening a file', () => {
  let directory
  let filePath

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'tallyword-test-'))
    filePath = join(directory, 'test.db')
  })

  afterEach(() => rmSync(directory, { recursive: true }))

  async function createFile(script) {
    const driver = createTestDriver(filePath)
    await driver.executeScript(script)
    await driver.close()
  }

  test('keeps the data of an earlier connection', async () => {
    const firstDatabase = await openTestDatabase(filePath)
    const listId = await seedWordList(firstDatabase)
    await firstDatabase.driver.close()

    expect(await getItems(await openTestDatabase(filePath), listId)).toHaveLength(3)
  })

  test('turns on write-ahead logging', async () => {
    const database = await openTestDatabase(filePath)

    expect(await database.getOne('PRAGMA journal_mode')).toEqual({ journal_mode: 'wal' })
  })

  test('applies only the migrations that an older file lacks', async () => {
    await createFile(`${MIGRATIONS[0]} PRAGMA user_version = 1`)

    const database = await openTestDatabase(filePath)

    expect(await database.getOne('PRAGMA user_version')).toEqual({
      user_version: MIGRATIONS.length,
    })
  })

  test('rolls back a migration that fails part-way', async () => {
    await createFile('CREATE TABLE settings (id)')

    await expect(openTestDatabase(filePath)).rejects.toThrow('table settings already exists')

    const tables = await createTestDriver(filePath).getAll('SELECT name FROM sqlite_schema', [])
    expect(tables).toEqual([{ name: 'settings' }])
  })

  test('rejects a file from a newer release and leaves it untouched', async () => {
    await createFile('PRAGMA user_version = 999')
    const originalBytes = readFileSync(filePath)

    await expect(openTestDatabase(filePath)).rejects.toThrow(UnsupportedSchemaVersionError)

    expect(readFileSync(filePath)).toEqual(originalBytes)
  })

  test('rejects a damaged file and leaves it untouched', async () => {
    writeFileSync(filePath, 'damaged content')

    await expect(openTestDatabase(filePath)).rejects.toMatchObject({
      message: 'file is not a database',
    })

    expect(readFileSync(filePath, 'utf8')).toBe('damaged content')
  })

  test('closes the driver after a failure', async () => {
    await createFile('PRAGMA user_version = 999')
    const driver = createTestDriver(filePath)

    await openDatabase(driver).catch(() => undefined)

    await expect(driver.getAll('SELECT 1', [])).rejects.toThrow('not open')
  })
})

describe('runTransaction', () => {
  let database

  beforeEach(async () => {
    database = await openTestDatabase()
    await database.run('CREATE TABLE numbers (value UNIQUE)')
  })

  function insertThenFail(value) {
    return database.runTransaction(async (transaction) => {
      await transaction.run('INSERT INTO numbers VALUES (?)', [value])
      throw new Error('operation failed')
    })
  }

  test('rolls back when the operation rejects', async () => {
    await expect(insertThenFail(1)).rejects.toThrow('operation failed')

    expect(await database.getAll('SELECT value FROM numbers')).toEqual([])
  })

  test('commits a transaction that overlaps a failing one', async () => {
    await Promise.allSettled([
      insertThenFail(1),
      database.runTransaction((transaction) => transaction.run('INSERT INTO numbers VALUES (2)')),
    ])

    expect(await database.getAll('SELECT value FROM numbers')).toEqual([{ value: 2 }])
  })

  test('keeps a concurrent statement out of a failing transaction', async () => {
    await Promise.allSettled([insertThenFail(1), database.run('INSERT INTO numbers VALUES (2)')])

    expect(await database.getAll('SELECT value FROM numbers')).toEqual([{ value: 2 }])
  })

  test('reports the original error when SQLite has already rolled back', async () => {
    const result = database.runTransaction((transaction) =>
      transaction.run('INSERT OR ROLLBACK INTO numbers VALUES (1), (1)'),
    )

    await expect(result).rejects.toThrow('UNIQUE constraint failed')
  })
})
