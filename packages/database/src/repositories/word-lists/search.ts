import { foldForSearch, normalizeStoredText, type WordPair } from '@tallyword/core'

import type { SqlExecutor } from '../../sql'

export interface WordListMatch {
  listId: string
  /** 0 if only the title matches. */
  matchingItemCount: number
  firstMatchingItem: WordPair | null
}

interface SearchRow {
  id: number
  title: string
  item_count: number | null
  prompt: string | null
  answer: string | null
}

/** Finds the lists whose title, prompts or answers contain `query`. A blank query finds none. */
export async function searchWordLists(
  database: SqlExecutor,
  query: string,
): Promise<WordListMatch[]> {
  const foldedQuery = foldForSearch(normalizeStoredText(query))
  if (foldedQuery === '') return []

  // Beside min(), SQLite takes the bare columns prompt and answer from the row with the minimum.
  const rows = await database.getAll<SearchRow>(
    `SELECT id, title, item_count, prompt, answer
     FROM word_lists LEFT JOIN (
       SELECT list_id, count(*) AS item_count, min(sort_order), prompt, answer
       FROM items WHERE instr(search_text, ?) > 0 GROUP BY list_id
     ) ON list_id = id
     ORDER BY id`,
    [foldedQuery],
  )
  return rows
    .filter((row) => row.item_count !== null || foldForSearch(row.title).includes(foldedQuery))
    .map(({ id, item_count, prompt, answer }) => ({
      listId: String(id),
      matchingItemCount: item_count ?? 0,
      firstMatchingItem: prompt !== null && answer !== null ? { prompt, answer } : null,
    }))
}
