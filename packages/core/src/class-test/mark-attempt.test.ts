import { buildAttempt, buildClassTest } from '../../test'
import { markAttempt } from './mark-attempt'

const EXPIRED_ATTEMPT = buildAttempt({
  classTest: buildClassTest({ timeLimitMin: 1 }),
  startedAt: 0,
  timer: { elapsedMs: 90_000, wallTimeMs: 90_000, monotonicTimeMs: 90_000 },
  deviations: [
    { kind: 'appLeft', occurredAt: 30_000 },
    { kind: 'resumed', occurredAt: 90_000 },
  ],
})

test("lists shuffled answers in the teacher's order, with unanswered items wrong", () => {
  const attempt = buildAttempt({ itemOrder: [2, 0, 1], givenAnswers: [' Pinnsvin ', 'katt'] })

  expect(markAttempt(attempt).answers).toEqual([
    { prompt: 'dog', expectedAnswer: 'hund', givenAnswer: 'katt', isCorrect: false },
    { prompt: 'bear', expectedAnswer: 'bjørn', givenAnswer: '', isCorrect: false },
    { prompt: 'hedgehog', expectedAnswer: 'pinnsvin', givenAnswer: 'Pinnsvin', isCorrect: true },
  ])
})

test('counts the draft as the answer to the current item', () => {
  expect(markAttempt(buildAttempt({ givenAnswers: ['hund'], draftAnswer: 'bjørn' })).score).toBe(2)
})

test("marks by the test's matchingOptions", () => {
  const classTest = buildClassTest({
    matchingOptions: { ignoreCase: false, ignoreAccents: false, trimPunctuation: true },
  })

  expect(markAttempt(buildAttempt({ classTest, givenAnswers: ['Hund'] })).score).toBe(0)
})

test('marks an item by its own answer language', () => {
  const classTest = buildClassTest({
    matchingOptions: { ignoreCase: true, ignoreAccents: true, trimPunctuation: true },
    items: [
      { prompt: 'bear', answer: 'björn', languagePair: { promptLang: 'en', answerLang: 'sv' } },
      { prompt: 'lion', answer: 'Löwe', languagePair: { promptLang: 'en', answerLang: 'de' } },
    ],
  })

  const { answers } = markAttempt(buildAttempt({ classTest, givenAnswers: ['bjorn', 'Lowe'] }))

  expect(answers.map((answer) => answer.isCorrect)).toEqual([false, true])
})

test('logs timeUp at the deadline when it passed in the background', () => {
  expect(markAttempt(EXPIRED_ATTEMPT).deviations).toEqual([
    { kind: 'appLeft', occurredAt: 30_000 },
    { kind: 'timeUp', occurredAt: 60_000 },
    { kind: 'resumed', occurredAt: 90_000 },
  ])
})

test('caps durationMs at the time limit', () => {
  expect(markAttempt(EXPIRED_ATTEMPT).durationMs).toBe(60_000)
})
