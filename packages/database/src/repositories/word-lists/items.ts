import type { Item, WordPair } from '@tallyword/core'

import type { Database, SqlExecutor } from '../../sql'
import {
  assertWithinItemLimit,
  buildSearchText,
  ITEM_COLUMNS,
  mapItemRow,
  type ItemRow,
} from './item-rows'

export async function getItems(database: SqlExecutor, listId: string): Promise<Item[]> {
  // A restored item can share its sort_order with one added after the deletion; id breaks the tie.
  const rows = await database.getAll<ItemRow>(
    `SELECT ${ITEM_COLUMNS} FROM items WHERE list_id = ? ORDER BY sort_order, id`,
    [listId],
  )
  return rows.map(mapItemRow)
}

export async function getItem(database: SqlExecutor, itemId: string): Promise<Item | null> {
  const row = await database.getFirst<ItemRow>(`SELECT ${ITEM_COLUMNS} FROM items WHERE id = ?`, [
    itemId,
  ])
  return row && mapItemRow(row)
}

/** Appends `pair` and returns its id. Rejects with `ItemLimitError` if the list is full. */
export function addItem(
  database: Database,
  listId: string,
  pair: WordPair,
  now: number,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const { sortOrder } = await transaction.getOne<{ sortOrder: number }>(
      'SELECT coalesce(max(sort_order) + 1, 0) AS sortOrder FROM items WHERE list_id = ?',
      [listId],
    )
    const progress = { owedCount: 0, totalMissCount: 0, lastRunStartedAt: null }
    return insertItem(transaction, { ...pair, ...progress, id: null, listId, sortOrder }, now)
  })
}

/** Undoes `deleteItem`. Rejects with `ItemLimitError` if the list has been filled since. */
export async function restoreItem(database: Database, item: Item, now: number): Promise<void> {
  await database.runTransaction((transaction) => insertItem(transaction, item, now))
}

/** Replaces the prompt and the answer. The item keeps its counts and its languages. */
export function updateItem(
  database: Database,
  itemId: string,
  pair: Pick<WordPair, 'prompt' | 'answer'>,
  now: number,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.getOne(
      'UPDATE items SET prompt = ?, answer = ?, search_text = ? WHERE id = ? RETURNING id',
      [pair.prompt, pair.answer, buildSearchText(pair), itemId],
    )
    await touchParentList(transaction, itemId, now)
  })
}

export function deleteItem(database: Database, itemId: string, now: number): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await touchParentList(transaction, itemId, now)
    await transaction.run('DELETE FROM items WHERE id = ?', [itemId])
  })
}

/** SQLite generates the id if `item.id` is null. */
async function insertItem(
  transaction: SqlExecutor,
  item: Omit<Item, 'id'> & { id: string | null },
  now: number,
): Promise<string> {
  const { itemCount } = await transaction.getOne<{ itemCount: number }>(
    'SELECT count(*) AS itemCount FROM items WHERE list_id = ?',
    [item.listId],
  )
  assertWithinItemLimit(itemCount + 1)

  const row = await transaction.getOne<{ id: number }>(
    `INSERT INTO items (${ITEM_COLUMNS}, search_text)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?) RETURNING id`,
    [
      item.id,
      item.listId,
      item.sortOrder,
      item.prompt,
      item.answer,
      item.languagePair?.promptLang ?? null,
      item.languagePair?.answerLang ?? null,
      item.owedCount,
      item.totalMissCount,
      item.lastRunStartedAt,
      buildSearchText(item),
    ],
  )
  const itemId = String(row.id)
  await touchParentList(transaction, itemId, now)
  return itemId
}

function touchParentList(transaction: SqlExecutor, itemId: string, now: number): Promise<void> {
  return transaction.run(
    'UPDATE word_lists SET updated_at = ? WHERE id = (SELECT list_id FROM items WHERE id = ?)',
    [now, itemId],
  )
}
