import type { AttemptOutcome, AttemptState, TestResult } from '@tallyword/core'

import type { SqlExecutor } from '../../sql'

/** Holds no answers and no score. */
export interface AttemptSummary {
  id: string
  classTestId: string
  testName: string
  testCode: string
  teacherEmail: string
  studentName: string
  state: AttemptState
  finishedAt: number
  /** Null after a perfect score, and once the list is deleted. */
  mistakeListId: string | null
}

type TestResultRow = Omit<TestResult, keyof AttemptOutcome> & { outcomeJson: string }

const FROM_FINISHED_ATTEMPT = `
  FROM class_attempts JOIN class_tests ON class_tests.id = class_test_id
  WHERE class_attempts.id = ? AND state <> 'running'`

/** Returns null if `attemptId` is unknown or still running. */
export function getAttemptSummary(
  database: SqlExecutor,
  attemptId: string,
): Promise<AttemptSummary | null> {
  return database.getFirst(
    `SELECT class_attempts.id, class_test_id AS classTestId, name AS testName,
       test_code AS testCode, teacher_email AS teacherEmail, student_name AS studentName, state,
       finished_at AS finishedAt, CAST(mistake_list_id AS TEXT) AS mistakeListId
     ${FROM_FINISHED_ATTEMPT}`,
    [attemptId],
  )
}

/** Returns null if `attemptId` is unknown or still running. */
export async function getTestResult(
  database: SqlExecutor,
  attemptId: string,
): Promise<TestResult | null> {
  const row = await database.getFirst<TestResultRow>(
    `SELECT class_attempts.id AS attemptId, attempt_number AS attemptNumber, test_code AS testCode,
       name AS testName, checksum AS testChecksum, student_name AS studentName,
       started_at AS startedAt, utc_offset_min AS utcOffsetMin, outcome_json AS outcomeJson
     ${FROM_FINISHED_ATTEMPT}`,
    [attemptId],
  )
  if (row === null) return null
  const { outcomeJson, ...details } = row
  return { ...details, ...(JSON.parse(outcomeJson) as AttemptOutcome) }
}
