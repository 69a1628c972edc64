import type { Item, WordList } from '@tallyword/core'

import type { SqlExecutor } from '../../sql'
import { getItems } from './items'

export interface WordListSummary extends WordList {
  itemCount: number
  /** The number of items whose `owedCount` is above 0. */
  mistakeCount: number
  /** The number of correct answers that empty the mistake list. */
  totalOwedCount: number
  lastPractisedAt: number | null
}

export interface ListWithItems {
  list: WordListSummary
  items: Item[]
}

// Each subquery reads only a covering index, never the rows of its table.
const SELECT_SUMMARIES = `
  SELECT CAST(list.id AS TEXT) AS id, title, prompt_lang AS promptLang, answer_lang AS answerLang,
    source, created_at AS createdAt, updated_at AS updatedAt,
    (SELECT count(*) FROM items WHERE list_id = list.id) AS itemCount,
    (SELECT count(*) FROM items WHERE list_id = list.id AND owed_count > 0) AS mistakeCount,
    (SELECT coalesce(sum(owed_count), 0) FROM items WHERE list_id = list.id AND owed_count > 0)
      AS totalOwedCount,
    (SELECT max(last_answered_at) FROM practice_sessions WHERE list_id = list.id)
      AS lastPractisedAt
  FROM word_lists AS list`

/** The most recently created, edited or practised list is first. */
export function getWordListSummaries(database: SqlExecutor): Promise<WordListSummary[]> {
  // Lists created together, such as the parts of a split import, stay in insertion order.
  return database.getAll(
    `${SELECT_SUMMARIES} ORDER BY max(updated_at, coalesce(lastPractisedAt, 0)) DESC, list.id`,
  )
}

export function getWordListSummary(
  database: SqlExecutor,
  listId: string,
): Promise<WordListSummary | null> {
  return database.getFirst(`${SELECT_SUMMARIES} WHERE list.id = ?`, [listId])
}

export async function getListWithItems(
  database: SqlExecutor,
  listId: string,
): Promise<ListWithItems | null> {
  const list = await getWordListSummary(database, listId)
  return list && { list, items: await getItems(database, listId) }
}
