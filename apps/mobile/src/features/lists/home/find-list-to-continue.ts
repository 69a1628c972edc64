import type { WordListSummary } from '@tallyword/database'

/** Returns the most recently practised list that has mistakes. Unpractised lists come last. */
export function findListToContinue(lists: WordListSummary[]): WordListSummary | undefined {
  return lists
    .filter((list) => list.mistakeCount > 0)
    .sort((first, second) => (second.lastPractisedAt ?? 0) - (first.lastPractisedAt ?? 0))[0]
}
