import { applySendOutcome, canHandOverResult, getRetryDelayMs } from './delivery'

const DAY_MS = 86_400_000
const FINISHED = {
  state: 'finished',
  failureCount: 0,
  nextRetryAt: null,
  errorCode: null,
  finishedAt: 0,
}
const QUEUED = { ...FINISHED, state: 'queued', failureCount: 1, nextRetryAt: 30_000 }

test.each([
  [0, 30_000],
  [1, 120_000],
  [2, 600_000],
  [50, 600_000],
])('after %i earlier failures, retries in %i ms', (failureCount, expectedDelayMs) => {
  const status = applySendOutcome({ ...QUEUED, failureCount }, 'offline', 30_000)

  expect(getRetryDelayMs(status, 30_000)).toBe(expectedDelayMs)
})

test('queues a finished attempt with the cause of its first failure', () => {
  expect(applySendOutcome(FINISHED, 'serverBusy', 500)).toEqual({
    state: 'queued',
    failureCount: 1,
    nextRetryAt: 30_500,
    errorCode: 'serverBusy',
  })
})

test('keeps the schedule when a send fails before it was due', () => {
  expect(applySendOutcome(QUEUED, 'timeout', 10_000)).toMatchObject({
    failureCount: 1,
    nextRetryAt: 30_000,
  })
})

test('schedules the last retry exactly 24 hours after the attempt', () => {
  expect(applySendOutcome(QUEUED, 'offline', DAY_MS - 1).nextRetryAt).toBe(DAY_MS)
})

test.each([
  ['queued', 'offline', DAY_MS, 'failed'],
  ['queued', null, DAY_MS, 'sent'],
  ['failed', null, 2 * DAY_MS, 'sent'],
  ['failed', 'offline', 0, 'failed'],
])('moves from %s with error %s at %i ms to %s', (state, errorCode, now, expectedState) => {
  expect(applySendOutcome({ ...QUEUED, state }, errorCode, now)).toMatchObject({
    state: expectedState,
    nextRetryAt: null,
  })
})

test('treats a retry as due after the clock is set back', () => {
  expect(getRetryDelayMs({ ...QUEUED, nextRetryAt: DAY_MS }, 0)).toBe(0)
})

test.each([
  ['finished', null, false],
  ['queued', 'offline', false],
  ['queued', 'serverBusy', false],
  ['queued', 'noAccount', true],
  ['queued', 'loginRefused', true],
  ['queued', 'recipientRefused', true],
  ['failed', 'offline', true],
  ['sent', null, false],
])('canHandOverResult for state %s and error %s is %s', (state, errorCode, expected) => {
  expect(canHandOverResult({ ...FINISHED, state, errorCode })).toBe(expected)
})
