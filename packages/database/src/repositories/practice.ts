import { applyAnswer, type Item, type PracticeMode } from '@tallyword/core'

import type { SqlExecutor } from '../sql'

/** Identified by its list and `startedAt`. It is stored with its first answer. */
export interface PracticeSession {
  mode: PracticeMode
  startedAt: number
}

interface PracticeAnswer {
  session: PracticeSession
  /** The item with its counts before the answer. */
  item: Item
  isCorrect: boolean
}

/** Commits the counts of the item and of the session together. */
export function recordPracticeAnswer(
  database: SqlExecutor,
  { session: { mode, startedAt }, item, isCorrect }: PracticeAnswer,
  now: number,
): Promise<void> {
  const { owedCount, totalMissCount } = applyAnswer(item, isCorrect)
  return database.run(
    `INSERT INTO practice_answers
       (item_id, owed_count, total_miss_count, is_correct, list_id, mode, started_at, answered_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [item.id, owedCount, totalMissCount, Number(isCorrect), item.listId, mode, startedAt, now],
  )
}
