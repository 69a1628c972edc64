import { mergeListContents, type MergeSourceList } from '@tallyword/core'

import type { Database, SqlExecutor } from '../../sql'
import { ITEM_COLUMNS, mapItemRow, type ItemRow } from './item-rows'
import { insertWordList } from './word-lists'

const SELECT_LIST_IDS = 'SELECT CAST(value AS INTEGER) FROM json_each(?)'

/** Returns the number of items that `mergeWordLists` would store. It can exceed the item limit. */
export async function countMergedItems(
  database: SqlExecutor,
  listIds: readonly string[],
): Promise<number> {
  const { itemCount } = await database.getOne<{ itemCount: number }>(
    `SELECT count(*) AS itemCount
     FROM (SELECT DISTINCT prompt, answer FROM items WHERE list_id IN (${SELECT_LIST_IDS}))`,
    [JSON.stringify(listIds)],
  )
  return itemCount
}

/** Creates the merged list and returns its id. Rejects with `ItemLimitError` if it is too long. */
export function mergeWordLists(
  database: Database,
  { listIds, title }: { listIds: readonly string[]; title: string },
  now: number,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const content = mergeListContents(await getSourceLists(transaction, listIds))
    return insertWordList(transaction, { ...content, title, source: 'merged' }, now)
  })
}

/** Returns the lists with their items, oldest list first. */
async function getSourceLists(
  transaction: SqlExecutor,
  listIds: readonly string[],
): Promise<MergeSourceList[]> {
  const params = [JSON.stringify(listIds)]
  const listRows = await transaction.getAll<Omit<MergeSourceList, 'items'> & { id: number }>(
    `SELECT id, source, prompt_lang AS promptLang, answer_lang AS answerLang
     FROM word_lists WHERE id IN (${SELECT_LIST_IDS}) ORDER BY id`,
    params,
  )
  const itemRows = await transaction.getAll<ItemRow>(
    `SELECT ${ITEM_COLUMNS} FROM items WHERE list_id IN (${SELECT_LIST_IDS})
     ORDER BY list_id, sort_order, id`,
    params,
  )

  const listsById = new Map<number, MergeSourceList>()
  for (const { id, ...list } of listRows) listsById.set(id, { ...list, items: [] })
  for (const row of itemRows) listsById.get(row.list_id)?.items.push(mapItemRow(row))
  return [...listsById.values()]
}
