import type { Item } from '../word-list'
import { sumOwedCounts, type PracticeRun } from './run'

export function countAnswers(run: PracticeRun): number {
  return run.correctCount + run.wrongCount
}

/** Counts the unanswered items in mode 'all', and the owed items in mode 'mistakes'. */
export function countRemainingItems(run: PracticeRun): number {
  return run.queue.length + run.orderedItems.length - run.pendingIndex
}

export function getRemainingItems(run: PracticeRun): Item[] {
  return [...run.queue, ...run.orderedItems.slice(run.pendingIndex)]
}

/** Returns a fraction from 0 to 1. In mode 'mistakes' a miss lowers it, because more is owed. */
export function getRunProgress(run: PracticeRun): number {
  if (run.queue.length === 0) return 1
  if (run.mode === 'all') return countAnswers(run) / run.orderedItems.length
  const totalOwedCount = sumOwedCounts(run.queue) + run.pendingOwedCount
  return run.correctCount / (run.correctCount + totalOwedCount)
}
