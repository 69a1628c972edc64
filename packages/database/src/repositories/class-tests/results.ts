import type { AttemptOutcome, TestResult } from '@tallyword/core'

import type { SqlExecutor } from '../../sql'

type TestResultRow = Omit<TestResult, keyof AttemptOutcome> & { outcomeJson: string }

/** Returns null if `attemptId` is unknown or still running. */
export async function getTestResult(
  database: SqlExecutor,
  attemptId: string,
): Promise<TestResult | null> {
  const row = await database.getFirst<TestResultRow>(
    `SELECT class_attempts.id AS attemptId, attempt_number AS attemptNumber, test_code AS testCode,
       name AS testName, checksum AS testChecksum, student_name AS studentName,
       started_at AS startedAt, utc_offset_min AS utcOffsetMin, outcome_json AS outcomeJson
     FROM class_attempts JOIN class_tests ON class_tests.id = class_test_id
     WHERE class_attempts.id = ? AND state <> 'running'`,
    [attemptId],
  )
  if (row === null) return null
  const { outcomeJson, ...details } = row
  return { ...details, ...(JSON.parse(outcomeJson) as AttemptOutcome) }
}
