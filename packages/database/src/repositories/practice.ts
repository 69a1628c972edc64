import { applyAnswer, type MissCounts, type PracticeMode } from '@tallyword/core'

import type { Database } from '../sql'

export interface PracticeSession {
  /** Null until the first answer, so a run without answers stores no session. */
  id: string | null
  listId: string
  mode: PracticeMode
  startedAt: number
}

interface PracticeAnswer {
  session: PracticeSession
  itemId: string
  isCorrect: boolean
}

/** Commits the counts of the item and of the session together. Returns the stored session. */
export function recordPracticeAnswer(
  database: Database,
  { session, itemId, isCorrect }: PracticeAnswer,
  now: number,
): Promise<PracticeSession> {
  const { listId, mode, startedAt } = session
  return database.runTransaction(async (transaction) => {
    const storedCounts = await transaction.getOne<MissCounts>(
      'SELECT owed_count AS owedCount, total_miss_count AS totalMissCount FROM items WHERE id = ?',
      [itemId],
    )
    const { owedCount, totalMissCount } = applyAnswer(storedCounts, isCorrect)
    await transaction.run(
      `UPDATE items SET owed_count = ?, total_miss_count = ?,
         last_run_started_at = coalesce(?, last_run_started_at)
       WHERE id = ?`,
      [owedCount, totalMissCount, mode === 'all' ? startedAt : null, itemId],
    )

    const { id } = await transaction.getOne<{ id: number }>(
      `INSERT INTO practice_sessions
         (id, list_id, mode, started_at, last_answered_at, correct_count, wrong_count)
       VALUES (?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         last_answered_at = excluded.last_answered_at,
         correct_count = correct_count + excluded.correct_count,
         wrong_count = wrong_count + excluded.wrong_count
       RETURNING id`,
      [session.id, listId, mode, startedAt, now, Number(isCorrect), Number(!isCorrect)],
    )
    return { ...session, id: String(id) }
  })
}
