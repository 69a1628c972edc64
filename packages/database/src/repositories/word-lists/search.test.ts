import { getItems, searchWordLists, updateItem } from '../..'
import { openTestDatabase, seedWordList } from '../../../test'

let database

beforeEach(async () => {
  database = await openTestDatabase()
})

describe.each([
  ['Øl', 'øL'],
  ['Москва', 'МОСК'],
  ['κόσμος', 'ΚΌΣ'],
  ['İstanbul', 'ist'],
  ['ılık', 'ILIK'],
  ['Straße', 'STRASSE'],
  ['blå', 'bla\u030A'],
  ["don't", 'don’t'],
  ['ice cream', ' ice  cream '],
])('%s searched as %s', (text, query) => {
  test('is found in a title', async () => {
    const listId = await seedWordList(database, { title: text, items: [] })

    expect(await searchWordLists(database, query)).toEqual([
      { listId, matchingItemCount: 0, firstMatchingItem: null },
    ])
  })

  test('is found in an item', async () => {
    await seedWordList(database, { items: [{ prompt: 'x', answer: text }] })

    expect(await searchWordLists(database, query)).toMatchObject([{ matchingItemCount: 1 }])
  })
})

test('counts the matching items and returns the first', async () => {
  const listId = await seedWordList(database)

  expect(await searchWordLists(database, 'a')).toEqual([
    { listId, matchingItemCount: 2, firstMatchingItem: { prompt: 'cat', answer: 'katt' } },
  ])
})

test.each(['%', 'd_g', 'dog hund', ' '])('finds no list for "%s"', async (query) => {
  await seedWordList(database)

  expect(await searchWordLists(database, query)).toEqual([])
})

test('finds an item by its edited text', async () => {
  const [item] = await getItems(database, await seedWordList(database))

  await updateItem(database, item.id, { prompt: 'five per cent', answer: '5%' }, 2000)

  expect(await searchWordLists(database, '%')).toMatchObject([{ matchingItemCount: 1 }])
})
