import { buildAttempt, buildClassTest } from '../../test'
import {
  advanceAttempt,
  createAttempt,
  getRemainingMs,
  recordAttemptAnswer,
  recordDeviation,
  recordFocusChange,
  recordRelaunch,
} from './attempt'

const ATTEMPT = buildAttempt({
  startedAt: 10_000,
  timer: { elapsedMs: 2000, wallTimeMs: 12_000, monotonicTimeMs: 2000 },
})
const LATER_READING = { wallTimeMs: 19_000, monotonicTimeMs: 9000 }

const getKinds = (attempt) => attempt.deviations.map((deviation) => deviation.kind)

test.each([
  [false, [0, 1, 2]],
  [true, [1, 2, 0]],
])('with shuffle %s orders the items %j', (shuffle, expectedOrder) => {
  const attempt = createAttempt(
    { classTest: buildClassTest({ shuffle }), studentName: 'Åse Berg', utcOffsetMin: 60 },
    LATER_READING,
    { getRandom: () => 0, getRandomBytes: (byteCount) => new Uint8Array(byteCount) },
  )

  expect(attempt.itemOrder).toEqual(expectedOrder)
})

test.each([
  [1, 9000, 51_000],
  [1, 70_000, 0],
  [null, 70_000, Infinity],
])('with a limit of %p min at %d ms leaves %d ms', (timeLimitMin, monotonicTimeMs, expectedMs) => {
  const attempt = buildAttempt({ classTest: buildClassTest({ timeLimitMin }) })

  const advancedAttempt = advanceAttempt(attempt, { wallTimeMs: 0, monotonicTimeMs })

  expect(getRemainingMs(advancedAttempt)).toBe(expectedMs)
})

test('clears the draft when an answer is recorded', () => {
  expect(recordAttemptAnswer({ ...ATTEMPT, draftAnswer: 'hu' }, '')).toMatchObject({
    givenAnswers: [''],
    draftAnswer: '',
  })
})

test('times a deviation by the elapsed time when the wall clock is set back', () => {
  const attempt = advanceAttempt(ATTEMPT, { wallTimeMs: 0, monotonicTimeMs: 3000 })

  expect(recordDeviation(attempt, 'lockOff').deviations).toEqual([
    { kind: 'lockOff', occurredAt: 13_000 },
  ])
})

test.each([
  [[true], []],
  [
    [false, false, true, true],
    ['appLeft', 'resumed'],
  ],
  [
    [false, true, false],
    ['appLeft', 'resumed', 'appLeft'],
  ],
])('logs the focus events %j as %j', (focusEvents, expectedKinds) => {
  expect(getKinds(focusEvents.reduce(recordFocusChange, ATTEMPT))).toEqual(expectedKinds)
})

test('logs appLeft at the last stored time and resumed at the relaunch', () => {
  expect(recordRelaunch(ATTEMPT, LATER_READING, true).deviations).toEqual([
    { kind: 'appLeft', occurredAt: 12_000 },
    { kind: 'resumed', occurredAt: 19_000 },
  ])
})

test('logs one appLeft when the app was terminated in the background', () => {
  const attempt = recordRelaunch(recordFocusChange(ATTEMPT, false), LATER_READING, true)

  expect(getKinds(attempt)).toEqual(['appLeft', 'resumed'])
})

test('logs lockOff after a relaunch without the lock', () => {
  const attempt = recordRelaunch(ATTEMPT, LATER_READING, false)

  expect(getKinds(attempt)).toEqual(['appLeft', 'resumed', 'lockOff'])
})
