import type { TestResult } from '../src'

const DEFAULT_ANSWERS = [
  { prompt: 'dog', expectedAnswer: 'hund', givenAnswer: 'hund', isCorrect: true },
  { prompt: 'bear', expectedAnswer: 'bjørn', givenAnswer: 'bjørn', isCorrect: true },
  { prompt: 'hedgehog', expectedAnswer: 'pinnsvin', givenAnswer: 'pinsvin', isCorrect: false },
]

export function buildTestResult(overrides: Partial<TestResult> = {}): TestResult {
  const answers = overrides.answers ?? DEFAULT_ANSWERS
  return {
    attemptId: '5f0c1b7e9a3d4c62b8e1f07a6d2c9e41',
    attemptNumber: 1,
    testCode: 'K7QM2XPD',
    testName: 'Week 12: Animals',
    testChecksum: 'ab'.repeat(32),
    studentName: 'Åse Berg',
    startedAt: Date.UTC(2027, 0, 5, 8, 10),
    utcOffsetMin: 60,
    durationMs: 312_000,
    score: answers.filter((answer) => answer.isCorrect).length,
    answers,
    deviations: [],
    ...overrides,
  }
}
