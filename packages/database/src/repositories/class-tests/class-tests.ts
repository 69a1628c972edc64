import type { ClassTest } from '@tallyword/core'

import type { Database, SqlExecutor } from '../../sql'

/** A test that was created on this device and then imported has both origins. */
export type ClassTestOrigin = 'created' | 'received'

export interface ClassTestSummary extends Pick<
  ClassTest,
  'id' | 'name' | 'testCode' | 'timeLimitMin'
> {
  itemCount: number
  savedAt: number
}

const ORIGIN_COLUMNS = { created: 'created_at', received: 'received_at' } as const

/** Lists `classTest` under `origin`. A test that is already stored keeps its content. */
export function saveClassTest(
  database: SqlExecutor,
  { classTest, origin, now }: { classTest: ClassTest; origin: ClassTestOrigin; now: number },
): Promise<void> {
  const originColumn = ORIGIN_COLUMNS[origin]
  return database.run(
    `INSERT INTO class_tests (id, name, test_code, teacher_email, checksum, item_count,
       time_limit_min, class_test_json, ${originColumn})
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET ${originColumn} = excluded.${originColumn}`,
    [
      classTest.id,
      classTest.name,
      classTest.testCode,
      classTest.teacherEmail,
      classTest.checksum,
      classTest.items.length,
      classTest.timeLimitMin,
      JSON.stringify(classTest),
      now,
    ],
  )
}

export async function getClassTest(
  database: SqlExecutor,
  classTestId: string,
): Promise<ClassTest | null> {
  const row = await database.getFirst<{ classTestJson: string }>(
    'SELECT class_test_json AS classTestJson FROM class_tests WHERE id = ?',
    [classTestId],
  )
  return row && (JSON.parse(row.classTestJson) as ClassTest)
}

function getClassTestSummaries(
  database: SqlExecutor,
  origin: ClassTestOrigin,
): Promise<ClassTestSummary[]> {
  const originColumn = ORIGIN_COLUMNS[origin]
  return database.getAll(
    `SELECT id, name, test_code AS testCode, item_count AS itemCount,
       time_limit_min AS timeLimitMin, ${originColumn} AS savedAt
     FROM class_tests WHERE ${originColumn} IS NOT NULL ORDER BY savedAt DESC, rowid DESC`,
  )
}

/** Returns the tests created on this device, newest first. */
export function getCreatedClassTests(database: SqlExecutor): Promise<ClassTestSummary[]> {
  return getClassTestSummaries(database, 'created')
}

/** Returns the tests that have not been started since their last import, newest first. */
export function getReceivedClassTests(database: SqlExecutor): Promise<ClassTestSummary[]> {
  return getClassTestSummaries(database, 'received')
}

/** Unlists the test from `origin`. Its row stays while an attempt or the other origin needs it. */
export function deleteClassTest(
  database: Database,
  classTestId: string,
  origin: ClassTestOrigin,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run(`UPDATE class_tests SET ${ORIGIN_COLUMNS[origin]} = NULL WHERE id = ?`, [
      classTestId,
    ])
    await transaction.run(
      `DELETE FROM class_tests
       WHERE id = ? AND created_at IS NULL AND received_at IS NULL
         AND NOT EXISTS (SELECT 1 FROM class_attempts WHERE class_test_id = class_tests.id)`,
      [classTestId],
    )
  })
}
