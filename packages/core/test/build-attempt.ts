import type { Attempt } from '../src'
import { buildClassTest } from './build-class-test'

/** Returns an attempt that has just started, with the items in the teacher's order. */
export function buildAttempt(overrides: Partial<Attempt> = {}): Attempt {
  const { classTest = buildClassTest(), startedAt = Date.UTC(2027, 0, 5, 8, 10) } = overrides
  return {
    id: '5f0c1b7e9a3d4c62b8e1f07a6d2c9e41',
    studentName: 'Åse Berg',
    utcOffsetMin: 60,
    itemOrder: classTest.items.map((_, index) => index),
    givenAnswers: [],
    draftAnswer: '',
    deviations: [],
    timer: { elapsedMs: 0, wallTimeMs: startedAt, monotonicTimeMs: 0 },
    ...overrides,
    classTest,
    startedAt,
  }
}
