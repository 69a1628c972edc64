import { isAnswerCorrect } from '../matching'
import type { ResultAnswer, TestResult } from '../result'
import { getItemLanguagePair, normalizeStoredText } from '../word-list'
import { getRemainingMs, getTimeLimitMs, type Attempt } from './attempt'
import type { Deviation } from './types'

export type AttemptOutcome = Pick<TestResult, 'answers' | 'score' | 'durationMs' | 'deviations'>

function markAnswers({ classTest, itemOrder, givenAnswers, draftAnswer }: Attempt): ResultAnswer[] {
  const answersByItemIndex = new Map(
    [...givenAnswers, draftAnswer].map((answer, position) => [itemOrder[position], answer]),
  )
  return classTest.items.map((item, itemIndex) => {
    const givenAnswer = normalizeStoredText(answersByItemIndex.get(itemIndex) ?? '')
    const isCorrect = isAnswerCorrect({
      givenAnswer,
      expectedAnswer: item.answer,
      answerLang: getItemLanguagePair(item, classTest).answerLang,
      matchingOptions: classTest.matchingOptions,
    })
    return { prompt: item.prompt, expectedAnswer: item.answer, givenAnswer, isCorrect }
  })
}

/** The deadline can pass in the background, so `timeUp` is not always the last deviation. */
function insertTimeUp(deviations: Deviation[], deadlineAt: number): Deviation[] {
  return [
    ...deviations.filter(({ occurredAt }) => occurredAt <= deadlineAt),
    { kind: 'timeUp', occurredAt: deadlineAt },
    ...deviations.filter(({ occurredAt }) => occurredAt > deadlineAt),
  ]
}

/** Marks by the teacher's rules. `draftAnswer` counts, and an unanswered item is wrong. */
export function markAttempt(attempt: Attempt): AttemptOutcome {
  const { classTest, deviations, startedAt, timer } = attempt
  const answers = markAnswers(attempt)
  const durationMs = Math.min(Math.round(timer.elapsedMs), getTimeLimitMs(classTest))
  const isTimeUp = getRemainingMs(attempt) === 0
  return {
    answers,
    score: answers.filter((answer) => answer.isCorrect).length,
    durationMs,
    deviations: isTimeUp ? insertTimeUp(deviations, startedAt + durationMs) : deviations,
  }
}
