import type { MissCounts, WordListDetails, WordListSource, WordPair } from '@tallyword/core'

import type { Database, SqlExecutor } from '../../sql'
import { assertWithinItemLimit, buildSearchText } from './item-rows'

export interface NewWordList extends WordListDetails {
  source: WordListSource
  /** `owedCount` defaults to 0, and `totalMissCount` to `owedCount`. */
  items: readonly (WordPair & Partial<MissCounts>)[]
}

/** Stores all of `lists` or none of them. Returns their ids in the same order. */
export function createWordLists(
  database: Database,
  lists: readonly NewWordList[],
  now: number,
): Promise<string[]> {
  return database.runTransaction(async (transaction) => {
    const listIds: string[] = []
    for (const list of lists) listIds.push(await insertWordList(transaction, list, now))
    return listIds
  })
}

/**
 * Inserts `list` in two statements of the caller's `transaction`, and returns its id.
 * Rejects with `ItemLimitError` if it has too many items.
 */
export async function insertWordList(
  transaction: SqlExecutor,
  list: NewWordList,
  now: number,
): Promise<string> {
  assertWithinItemLimit(list.items.length)
  const { id } = await transaction.getOne<{ id: number }>(
    `INSERT INTO word_lists (title, prompt_lang, answer_lang, source, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?) RETURNING id`,
    [list.title, list.promptLang, list.answerLang, list.source, now, now],
  )

  const itemTuples = list.items.map((item) => [
    item.prompt,
    item.answer,
    buildSearchText(item),
    item.owedCount ?? 0,
    item.totalMissCount ?? item.owedCount ?? 0,
    item.languagePair?.promptLang ?? null,
    item.languagePair?.answerLang ?? null,
  ])
  await transaction.run(
    `INSERT INTO items (list_id, sort_order, prompt, answer, search_text,
       owed_count, total_miss_count, prompt_lang, answer_lang)
     SELECT ?, key, value ->> 0, value ->> 1, value ->> 2,
       value ->> 3, value ->> 4, value ->> 5, value ->> 6
     FROM json_each(?)`,
    [id, JSON.stringify(itemTuples)],
  )
  return String(id)
}

export async function updateWordListDetails(
  database: SqlExecutor,
  listId: string,
  { title, promptLang, answerLang }: WordListDetails,
  now: number,
): Promise<void> {
  await database.getOne(
    `UPDATE word_lists SET title = ?, prompt_lang = ?, answer_lang = ?, updated_at = ?
     WHERE id = ? RETURNING id`,
    [title, promptLang, answerLang, now, listId],
  )
}

/** Also deletes the list's items and practice sessions. */
export function deleteWordList(database: SqlExecutor, listId: string): Promise<void> {
  return database.run('DELETE FROM word_lists WHERE id = ?', [listId])
}

/** Swaps the sides and the languages of the list and of each item. Counts are kept. */
export function reverseWordList(database: Database, listId: string, now: number): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      `UPDATE word_lists SET prompt_lang = answer_lang, answer_lang = prompt_lang, updated_at = ?
       WHERE id = ?`,
      [now, listId],
    )
    await transaction.run(
      `UPDATE items
       SET prompt = answer, answer = prompt, prompt_lang = answer_lang, answer_lang = prompt_lang
       WHERE list_id = ?`,
      [listId],
    )
  })
}
