import { markAttempt, type Attempt, type AttemptOutcome, type ClassTest } from '@tallyword/core'

import type { Database, SqlExecutor } from '../../sql'
import { insertWordList } from '../word-lists'

type AttemptDetails = Pick<Attempt, 'id' | 'studentName' | 'startedAt' | 'utcOffsetMin'>
type AttemptProgress = Omit<Attempt, keyof AttemptDetails | 'classTest'>

function serializeProgress(attempt: Attempt): string {
  const { itemOrder, givenAnswers, draftAnswer, deviations, timer } = attempt
  const progress: AttemptProgress = { itemOrder, givenAnswers, draftAnswer, deviations, timer }
  return JSON.stringify(progress)
}

/** Rejects if another attempt is running or `attempt.classTest` is not stored. */
export function startAttempt(database: Database, attempt: Attempt): Promise<void> {
  const { id, classTest, studentName, startedAt, utcOffsetMin } = attempt
  const progressJson = serializeProgress(attempt)
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      `INSERT INTO class_attempts (id, class_test_id, student_name, started_at, utc_offset_min,
         progress_json, state, attempt_number)
       SELECT ?, ?, ?, ?, ?, ?, 'running', count(*) + 1 FROM class_attempts WHERE class_test_id = ?`,
      [id, classTest.id, studentName, startedAt, utcOffsetMin, progressJson, classTest.id],
    )
    await transaction.run('UPDATE class_tests SET received_at = NULL WHERE id = ?', [classTest.id])
  })
}

export async function getRunningAttempt(database: SqlExecutor): Promise<Attempt | null> {
  const row = await database.getFirst<
    AttemptDetails & { classTestJson: string; progressJson: string }
  >(
    `SELECT class_attempts.id, student_name AS studentName, started_at AS startedAt,
       utc_offset_min AS utcOffsetMin, class_test_json AS classTestJson,
       progress_json AS progressJson
     FROM class_attempts JOIN class_tests ON class_tests.id = class_test_id
     WHERE state = 'running'`,
  )
  if (row === null) return null
  const { classTestJson, progressJson, ...details } = row
  const classTest = JSON.parse(classTestJson) as ClassTest
  return { ...details, classTest, ...(JSON.parse(progressJson) as AttemptProgress) }
}

/** Stores the entire progress, so it also makes up for an earlier write that failed. */
export function saveAttemptProgress(database: SqlExecutor, attempt: Attempt): Promise<void> {
  return database.run(
    "UPDATE class_attempts SET progress_json = ? WHERE id = ? AND state = 'running'",
    [serializeProgress(attempt), attempt.id],
  )
}

async function insertMistakeList(
  transaction: SqlExecutor,
  { id, classTest }: Attempt,
  outcome: AttemptOutcome,
  now: number,
): Promise<void> {
  const items = classTest.items
    .filter((_, index) => !outcome.answers[index]?.isCorrect)
    .map((item) => ({ ...item, owedCount: 1 }))
  if (items.length === 0) return

  const { name: title, promptLang, answerLang } = classTest
  const listId = await insertWordList(
    transaction,
    { title, promptLang, answerLang, source: 'classTest', items },
    now,
  )
  await transaction.run('UPDATE class_attempts SET mistake_list_id = ? WHERE id = ?', [listId, id])
}

/**
 * Marks `attempt`, sets its state to `finished` and stores its wrong items as a list, in one
 * transaction. Does nothing if the attempt is already finished.
 */
export function finishAttempt(database: Database, attempt: Attempt, now: number): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const outcome = markAttempt(attempt)
    const updatedRow = await transaction.getFirst(
      `UPDATE class_attempts
       SET state = 'finished', finished_at = ?, progress_json = ?, outcome_json = ?
       WHERE id = ? AND state = 'running' RETURNING id`,
      [now, serializeProgress(attempt), JSON.stringify(outcome), attempt.id],
    )
    if (updatedRow !== null) await insertMistakeList(transaction, attempt, outcome, now)
  })
}
