import { diffAnswers, findMinorDifference, type AnswerDiff } from '@tallyword/core'

import { i18n } from '../../../i18n'
import type { Feedback } from './run-state'

interface FeedbackDescription {
  title: string
  /** The line below the expected answer. The given answer follows it if there is a `diff`. */
  note?: string
  diff?: AnswerDiff
}

export function describeFeedback({
  item,
  comparison,
  isCorrect,
  isCleared,
}: Feedback): FeedbackDescription {
  if (isCorrect) {
    const title = i18n.t('practice.feedback.correct')
    if (isCleared) return { title, note: i18n.t('practice.feedback.cleared') }
    if (item.owedCount === 0) return { title }
    return { title, note: i18n.t('practice.feedback.stillOwed', { count: item.owedCount }) }
  }
  if (comparison.givenAnswer === '') {
    return {
      title: i18n.t('practice.feedback.unknown'),
      note: i18n.t('practice.feedback.inMistakeList'),
    }
  }
  const difference = findMinorDifference(comparison)
  return {
    title: i18n.t(
      difference ? `practice.feedback.minorDifference.${difference}` : 'practice.feedback.wrong',
    ),
    note: i18n.t('practice.feedback.youWrote'),
    diff: diffAnswers(comparison),
  }
}
