import { buildClassTest } from '@tallyword/core/testing'

import { insertFinishedAttempt, insertRunningAttempt, openTestDatabase } from '../../../test'
import {
  deleteClassTest,
  getClassTest,
  getCreatedClassTests,
  getReceivedClassTests,
  saveClassTest,
} from './class-tests'
import { getTestResult } from './results'

const classTest = buildClassTest({ timeLimitMin: 15 })
let database

beforeEach(async () => {
  database = await openTestDatabase()
})

const saveWithOrigin = (origin, now = 1000) => saveClassTest(database, { classTest, origin, now })

async function getListedCounts() {
  return {
    created: (await getCreatedClassTests(database)).length,
    received: (await getReceivedClassTests(database)).length,
  }
}

test('reads back the saved test', async () => {
  await saveWithOrigin('created')

  expect(await getClassTest(database, classTest.id)).toEqual(classTest)
})

test('stores a test once however often it is imported', async () => {
  await saveWithOrigin('received', 1000)
  await saveWithOrigin('received', 2000)

  expect(await getReceivedClassTests(database)).toEqual([
    {
      id: classTest.id,
      name: 'Week 12: Animals',
      testCode: 'K7QM2XPD',
      itemCount: 3,
      timeLimitMin: 15,
      savedAt: 2000,
    },
  ])
})

test('lists the newest test first', async () => {
  await saveWithOrigin('created', 1000)
  const newerTest = buildClassTest({ id: 'newer', name: 'Week 13' })
  await saveClassTest(database, { classTest: newerTest, origin: 'created', now: 2000 })

  const summaries = await getCreatedClassTests(database)

  expect(summaries.map(({ name }) => name)).toEqual(['Week 13', 'Week 12: Animals'])
})

test.each([
  [['created'], { created: 1, received: 0 }],
  [['received'], { created: 0, received: 1 }],
  [['created', 'received'], { created: 1, received: 1 }],
])('lists a test with the origins %j as %j', async (origins, expectedCounts) => {
  for (const origin of origins) await saveWithOrigin(origin)

  expect(await getListedCounts()).toEqual(expectedCounts)
})

test('unlists a received test when an attempt starts', async () => {
  await insertRunningAttempt(database, { classTest })

  expect(await getReceivedClassTests(database)).toEqual([])
})

test('deletes a test that nothing else needs', async () => {
  await saveWithOrigin('created')

  await deleteClassTest(database, classTest.id, 'created')

  expect(await getClassTest(database, classTest.id)).toBeNull()
})

test('keeps the other origin of a deleted test', async () => {
  await saveWithOrigin('created')
  await saveWithOrigin('received')

  await deleteClassTest(database, classTest.id, 'received')

  expect(await getListedCounts()).toEqual({ created: 1, received: 0 })
})

test('keeps the results of a deleted test', async () => {
  await saveWithOrigin('created')
  const attemptId = await insertFinishedAttempt(database, { classTest })

  await deleteClassTest(database, classTest.id, 'created')

  expect(await getTestResult(database, attemptId)).toMatchObject({ score: 2 })
})

test('continues the attempt count after a deletion and another import', async () => {
  await insertFinishedAttempt(database, { classTest })
  await deleteClassTest(database, classTest.id, 'received')

  const attemptId = await insertFinishedAttempt(database, { classTest })

  expect(await getTestResult(database, attemptId)).toMatchObject({ attemptNumber: 2 })
})
