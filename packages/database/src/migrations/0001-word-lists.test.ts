import { MAX_ITEM_TEXT_LENGTH, MAX_TITLE_LENGTH } from '@tallyword/core'

import { openTestDatabase, seedWordList } from '../../test'

async function updateColumn(table, column, value) {
  const database = await openTestDatabase()
  await seedWordList(database)
  return database.getOne(`UPDATE ${table} SET ${column} = ? RETURNING ${column}`, [value])
}

describe.each([
  ['word_lists', 'title', MAX_TITLE_LENGTH],
  ['items', 'prompt', MAX_ITEM_TEXT_LENGTH],
  ['items', 'answer', MAX_ITEM_TEXT_LENGTH],
])('%s.%s', (table, column, maxLength) => {
  test('accepts as many code points as the form does', async () => {
    const text = '𠮷'.repeat(maxLength)

    expect(await updateColumn(table, column, text)).toEqual({ [column]: text })
  })

  test.each([0, maxLength + 1])('rejects a length of %i', async (length) => {
    await expect(updateColumn(table, column, 'a'.repeat(length))).rejects.toThrow('CHECK')
  })
})

test.each([
  ['a negative owed count', 'items', 'owed_count', -1],
  ['a negative miss count', 'items', 'total_miss_count', -1],
  ['half of a language pair', 'items', 'prompt_lang', 'de'],
  ['an item without a list', 'items', 'list_id', 999],
  ['an unknown source', 'word_lists', 'source', 'other'],
])('rejects %s', async (_description, table, column, value) => {
  await expect(updateColumn(table, column, value)).rejects.toThrow('constraint failed')
})
