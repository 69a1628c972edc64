import {
  clearRefusedLogin,
  getDeliveries,
  isLoginRefused,
  recordHandOver,
  recordRefusedLogin,
  saveDeliveryStatus,
} from '.'
import { insertFinishedAttempt, insertRunningAttempt, openTestDatabase } from '../../../test'
import { deleteClassTest, getTestResult } from '../class-tests'
import { deleteWordList } from '../word-lists'

const QUEUED = { state: 'queued', failureCount: 1, nextRetryAt: 31_000, errorCode: 'offline' }
const SENT = { state: 'sent', failureCount: 1, nextRetryAt: null, errorCode: null }

let database
let attemptId

beforeEach(async () => {
  database = await openTestDatabase()
  attemptId = await insertFinishedAttempt(database, { studentName: 'Åse', finishedAt: 1000 })
})

test('lists a finished attempt without its answers or score', async () => {
  expect(await getDeliveries(database)).toEqual([
    {
      attemptId,
      classTestId: expect.any(String),
      testName: 'Week 12: Animals',
      teacherEmail: 'teacher@school.example',
      studentName: 'Åse',
      finishedAt: 1000,
      handedOverAt: null,
      resendRevokedAt: null,
      mistakeListId: '1',
      state: 'finished',
      failureCount: 0,
      nextRetryAt: null,
      errorCode: null,
    },
  ])
})

test('lists finished attempts newest first', async () => {
  await insertFinishedAttempt(database, { studentName: 'Ola' })
  await insertRunningAttempt(database, { studentName: 'Kari' })

  expect(await getDeliveries(database)).toMatchObject([
    { studentName: 'Ola' },
    { studentName: 'Åse' },
  ])
})

test('stores a status', async () => {
  await saveDeliveryStatus(database, attemptId, QUEUED)

  expect(await getDeliveries(database)).toMatchObject([QUEUED])
})

test('never changes the status of a sent result', async () => {
  await saveDeliveryStatus(database, attemptId, SENT)

  await saveDeliveryStatus(database, attemptId, QUEUED)

  expect(await getDeliveries(database)).toMatchObject([SENT])
})

test('does not mark a result as sent when it is handed over', async () => {
  await recordHandOver(database, attemptId, 2000)

  expect(await getDeliveries(database)).toMatchObject([{ state: 'finished', handedOverAt: 2000 }])
})

test('keeps an unsent result when its test and its mistake list are deleted', async () => {
  const [{ classTestId, mistakeListId }] = await getDeliveries(database)

  await deleteClassTest(database, classTestId, 'received')
  await deleteWordList(database, mistakeListId)

  expect(await getDeliveries(database)).toMatchObject([{ attemptId }])
  expect(await getTestResult(database, attemptId)).toMatchObject({ score: 2 })
})

test('records a refused login for one account revision only', async () => {
  await recordRefusedLogin(database, 'first')

  expect(await isLoginRefused(database, 'first')).toBe(true)
  expect(await isLoginRefused(database, 'second')).toBe(false)
})

test('clears a refused login', async () => {
  await recordRefusedLogin(database, 'first')

  await clearRefusedLogin(database, 'first')

  expect(await isLoginRefused(database, 'first')).toBe(false)
})
