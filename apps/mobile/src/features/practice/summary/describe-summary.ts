import {
  countAnswers,
  countRemainingItems,
  getRemainingItems,
  type Item,
  type PracticeRun,
} from '@tallyword/core'

import { i18n } from '../../../i18n'
import type { Statistic } from './StatisticRow'

const RATINGS = [
  { name: 'perfect', minPercentage: 100 },
  { name: 'high', minPercentage: 80 },
  { name: 'medium', minPercentage: 50 },
] as const

interface SummaryDescription {
  title: string
  /** Set if the run was stopped early. */
  message?: string
  statistics: Statistic[]
  /** The items missed in Practise, or the items that a stopped mistake drill still owes. */
  items: readonly Item[]
}

export function describeSummary(run: PracticeRun): SummaryDescription {
  const isMistakeDrill = run.mode === 'mistakes'
  const percentage = getCorrectPercentage(run)
  const rating = RATINGS.find(({ minPercentage }) => percentage >= minPercentage)?.name ?? 'low'
  const remainingCount = countRemainingItems(run)
  const messageKey = isMistakeDrill ? 'practice.summary.stillOwed' : 'practice.summary.unreached'
  return {
    title: i18n.t(`practice.summary.rating.${rating}`),
    message: remainingCount > 0 ? i18n.t(messageKey, { count: remainingCount }) : undefined,
    statistics: [
      {
        value: i18n.t('practice.summary.percentage', { percentage }),
        label: i18n.t('practice.summary.correct'),
        color: 'success',
      },
      isMistakeDrill
        ? describeClearedItems(run)
        : {
            value: run.missedItems.length,
            label: i18n.t('practice.summary.added'),
            color: 'warning',
          },
    ],
    items: isMistakeDrill ? getRemainingItems(run) : run.missedItems,
  }
}

export function describeClearedItems({ clearedItemCount }: PracticeRun): Statistic {
  const label = i18n.t('practice.summary.wordsFixed', { count: clearedItemCount })
  return { value: clearedItemCount, label, color: 'success' }
}

/** A run with a miss never rounds up to 100. */
function getCorrectPercentage(run: PracticeRun): number {
  const percentage = Math.round((100 * run.correctCount) / countAnswers(run))
  return run.wrongCount > 0 ? Math.min(percentage, 99) : percentage
}
