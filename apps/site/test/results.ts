import { createHash } from 'node:crypto'
import { EXAMPLE_LISTS, type TestResult, type WordPair } from '@tallyword/core'
import { buildTestResult } from '@tallyword/core/testing'

const WEEK_MS = 7 * 24 * 60 * 60 * 1000

export const EXAMPLE_ITEMS = EXAMPLE_LISTS.flatMap((list) => list.items)

export const STARTED_AT = buildTestResult().startedAt

export const NEXT_TEST = {
  testCode: 'R4TW9HNC',
  testName: 'Week 13: Phrases',
  testChecksum: 'cd'.repeat(32),
  startedAt: STARTED_AT + WEEK_MS,
  items: EXAMPLE_ITEMS.slice(30, 50),
}

/** Returns a result whose first `score` answers are correct, of 20 animal names by default. */
export function buildResult(
  studentName: string,
  score: number,
  {
    items = EXAMPLE_ITEMS.slice(0, 20),
    ...overrides
  }: Partial<TestResult> & { items?: WordPair[] } = {},
): TestResult {
  return buildTestResult({
    attemptId: createHash('md5')
      .update(JSON.stringify([studentName, overrides]))
      .digest('hex'),
    studentName,
    answers: items.map(({ prompt, answer }, index) => ({
      prompt,
      expectedAnswer: answer,
      givenAnswer: index < score ? answer : answer.slice(0, -1),
      isCorrect: index < score,
    })),
    ...overrides,
  })
}
