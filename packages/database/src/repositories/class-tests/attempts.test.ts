import { buildClassTest } from '@tallyword/core/testing'

import { insertFinishedAttempt, insertRunningAttempt, openTestDatabase } from '../../../test'
import { deleteWordList, getItems } from '../word-lists'
import { finishAttempt, getRunningAttempt, saveAttemptProgress } from './attempts'
import { getTestResult } from './results'

let database

beforeEach(async () => {
  database = await openTestDatabase()
})

const getStoredLists = () => database.getAll('SELECT title, source FROM word_lists')
const getStoredAttempt = () =>
  database.getOne('SELECT mistake_list_id AS mistakeListId FROM class_attempts')

test('reads back the entire progress of the running attempt', async () => {
  const attempt = {
    ...(await insertRunningAttempt(database, { itemOrder: [2, 0, 1] })),
    givenAnswers: ['pinnsvin'],
    draftAnswer: 'hu',
    deviations: [{ kind: 'lockOff', occurredAt: 5000 }],
    timer: { elapsedMs: 4000.5, wallTimeMs: 5000, monotonicTimeMs: 9000.5 },
  }

  await saveAttemptProgress(database, attempt)

  expect(await getRunningAttempt(database)).toEqual(attempt)
})

test('rejects a second running attempt', async () => {
  await insertRunningAttempt(database)

  await expect(insertRunningAttempt(database)).rejects.toThrow('UNIQUE')
})

test('gives no result while the attempt is running', async () => {
  const attempt = await insertRunningAttempt(database)

  expect(await getTestResult(database, attempt.id)).toBeNull()
})

test('gives the result of a finished attempt', async () => {
  const classTest = buildClassTest({ items: [{ prompt: 'dog', answer: 'hund' }] })
  const attemptId = await insertFinishedAttempt(database, {
    classTest,
    startedAt: 1000,
    givenAnswers: ['Hund'],
    deviations: [{ kind: 'lockOff', occurredAt: 2000 }],
    timer: { elapsedMs: 4000, wallTimeMs: 5000, monotonicTimeMs: 4000 },
  })

  expect(await getTestResult(database, attemptId)).toEqual({
    attemptId,
    attemptNumber: 1,
    testCode: 'K7QM2XPD',
    testName: 'Week 12: Animals',
    testChecksum: classTest.checksum,
    studentName: 'Åse Berg',
    startedAt: 1000,
    utcOffsetMin: 60,
    durationMs: 4000,
    score: 1,
    answers: [{ prompt: 'dog', expectedAnswer: 'hund', givenAnswer: 'Hund', isCorrect: true }],
    deviations: [{ kind: 'lockOff', occurredAt: 2000 }],
  })
})

test('stores each wrong item with an owedCount of 1', async () => {
  await insertFinishedAttempt(database, { givenAnswers: ['katt', 'bjørn'] })

  const { mistakeListId } = await getStoredAttempt()

  expect(await getItems(database, mistakeListId)).toMatchObject([
    { prompt: 'dog', answer: 'hund', owedCount: 1 },
    { prompt: 'hedgehog', answer: 'pinnsvin', owedCount: 1 },
  ])
})

test('creates no list for a perfect score', async () => {
  await insertFinishedAttempt(database, { givenAnswers: ['hund', 'bjørn', 'pinnsvin'] })

  expect(await getStoredLists()).toEqual([])
})

test('creates one list when the attempt is finished twice', async () => {
  const attempt = await insertRunningAttempt(database)

  await Promise.all([finishAttempt(database, attempt, 1), finishAttempt(database, attempt, 2)])

  expect(await getStoredLists()).toEqual([{ title: 'Week 12: Animals', source: 'classTest' }])
})

test('clears mistakeListId when the list is deleted', async () => {
  await insertFinishedAttempt(database)

  await deleteWordList(database, '1')

  expect(await getStoredAttempt()).toMatchObject({ mistakeListId: null })
})

test.each([/'finished'/, /INTO word_lists/, /INTO items/, /SET mistake_list_id/])(
  'rolls back finishAttempt when the write %p fails',
  async (sqlPattern) => {
    const attempt = await insertRunningAttempt(database, { givenAnswers: ['hund'] })
    database.driver.failWrites(sqlPattern)

    await expect(finishAttempt(database, attempt, 9000)).rejects.toThrow('disk is full')

    expect(await getRunningAttempt(database)).toEqual(attempt)
    expect(await getStoredLists()).toEqual([])
  },
)
