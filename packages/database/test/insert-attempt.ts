import { randomBytes } from 'node:crypto'
import type { Attempt } from '@tallyword/core'
import { buildAttempt } from '@tallyword/core/testing'

import { finishAttempt, saveClassTest, startAttempt, type Database } from '../src'

/** Stores `buildAttempt(overrides)` under a new id, with its test, and returns it. */
export async function insertRunningAttempt(
  database: Database,
  overrides: Partial<Attempt> = {},
): Promise<Attempt> {
  const attempt = buildAttempt({ id: randomBytes(16).toString('hex'), ...overrides })
  const { classTest, startedAt } = attempt
  await saveClassTest(database, { classTest, origin: 'received', now: startedAt })
  await startAttempt(database, attempt)
  return attempt
}

/** Stores an attempt in the state `finished` and returns its id. By default it scores 2 of 3. */
export async function insertFinishedAttempt(
  database: Database,
  { finishedAt, ...overrides }: Partial<Attempt> & { finishedAt?: number } = {},
): Promise<string> {
  const givenAnswers = overrides.givenAnswers ?? ['hund', 'bjørn', 'pinsvin']
  const attempt = await insertRunningAttempt(database, { ...overrides, givenAnswers })
  await finishAttempt(database, attempt, finishedAt ?? attempt.startedAt)
  return attempt.id
}
