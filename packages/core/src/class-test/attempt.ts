import { shuffleArray, type GetRandom } from '../practice'
import { isBlankText, type WordPair } from '../word-list'
import {
  advanceTimer,
  advanceTimerAfterRelaunch,
  type AttemptTimer,
  type ClockReading,
} from './attempt-timer'
import { createRandomId, type GetRandomBytes } from './random-id'
import type { ClassTest, Deviation, DeviationKind } from './types'

/** A running attempt: everything that is needed to continue it after a relaunch. */
export interface Attempt {
  id: string
  classTest: ClassTest
  studentName: string
  startedAt: number
  utcOffsetMin: number
  /** Indexes into `classTest.items`, in the order in which they are asked. */
  itemOrder: number[]
  /** The submitted answers, in `itemOrder`. Its length is the position of the current item. */
  givenAnswers: string[]
  /** The text in the answer field. */
  draftAnswer: string
  deviations: Deviation[]
  timer: AttemptTimer
}

type AttemptInput = Pick<Attempt, 'classTest' | 'studentName' | 'utcOffsetMin'>

interface RandomSources {
  getRandom: GetRandom
  getRandomBytes: GetRandomBytes
}

const MINUTE_MS = 60_000

export function createAttempt(
  input: AttemptInput,
  reading: ClockReading,
  { getRandom, getRandomBytes }: RandomSources,
): Attempt {
  const itemIndexes = input.classTest.items.map((_, index) => index)
  return {
    ...input,
    id: createRandomId(getRandomBytes),
    startedAt: reading.wallTimeMs,
    itemOrder: input.classTest.shuffle ? shuffleArray(itemIndexes, getRandom) : itemIndexes,
    givenAnswers: [],
    draftAnswer: '',
    deviations: [],
    timer: { ...reading, elapsedMs: 0 },
  }
}

export function advanceAttempt(attempt: Attempt, reading: ClockReading): Attempt {
  return { ...attempt, timer: advanceTimer(attempt.timer, reading) }
}

/** Returns Infinity if `classTest` has no time limit. */
export function getTimeLimitMs(classTest: ClassTest): number {
  return (classTest.timeLimitMin ?? Infinity) * MINUTE_MS
}

/** Returns 0 once the time is up, and Infinity if the test has no time limit. */
export function getRemainingMs(attempt: Attempt): number {
  return Math.max(0, getTimeLimitMs(attempt.classTest) - attempt.timer.elapsedMs)
}

/** Returns undefined once every item is answered. */
export function getCurrentItem({
  classTest,
  itemOrder,
  givenAnswers,
}: Attempt): WordPair | undefined {
  const itemIndex = itemOrder[givenAnswers.length]
  return itemIndex === undefined ? undefined : classTest.items[itemIndex]
}

/** The current item counts as answered if it has a draft. */
export function countUnansweredItems({ itemOrder, givenAnswers, draftAnswer }: Attempt): number {
  return itemOrder.length - givenAnswers.length - (isBlankText(draftAnswer) ? 0 : 1)
}

export function recordAttemptAnswer(attempt: Attempt, givenAnswer: string): Attempt {
  return { ...attempt, givenAnswers: [...attempt.givenAnswers, givenAnswer], draftAnswer: '' }
}

/** `occurredAt` derives from the elapsed time, so a changed wall clock cannot reorder the log. */
export function recordDeviation(attempt: Attempt, kind: DeviationKind): Attempt {
  const occurredAt = attempt.startedAt + Math.round(attempt.timer.elapsedMs)
  return { ...attempt, deviations: [...attempt.deviations, { kind, occurredAt }] }
}

/** Logs `appLeft` and `resumed` strictly in turn, so a repeated event logs nothing. */
export function recordFocusChange(attempt: Attempt, isFocused: boolean): Attempt {
  const kinds = attempt.deviations.map((deviation) => deviation.kind)
  const wasFocused = kinds.lastIndexOf('resumed') >= kinds.lastIndexOf('appLeft')
  if (isFocused === wasFocused) return attempt
  return recordDeviation(attempt, isFocused ? 'resumed' : 'appLeft')
}

/** Logs `appLeft` at the last stored time, then `resumed`, then `lockOff` unless `isLocked`. */
export function recordRelaunch(
  attempt: Attempt,
  reading: ClockReading,
  isLocked: boolean,
): Attempt {
  const leftAttempt = recordFocusChange(attempt, false)
  const timer = advanceTimerAfterRelaunch(attempt.timer, reading)
  const resumedAttempt = recordFocusChange({ ...leftAttempt, timer }, true)
  return isLocked ? resumedAttempt : recordDeviation(resumedAttempt, 'lockOff')
}
