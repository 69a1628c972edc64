import {
  addItem,
  deleteItem,
  getItem,
  getItems,
  getWordListSummary,
  ItemLimitError,
  restoreItem,
  updateItem,
} from '../..'
import { buildNumberedPairs, openTestDatabase, seedWordList } from '../../../test'

const FOX = { prompt: 'fox', answer: 'rev' }
const GERMAN = { promptLang: 'en', answerLang: 'de' }

let database
let listId
let cat

beforeEach(async () => {
  database = await openTestDatabase()
  listId = await seedWordList(database, {
    items: [
      { prompt: 'dog', answer: 'hund' },
      { prompt: 'cat', answer: 'Katze', languagePair: GERMAN, owedCount: 2, totalMissCount: 3 },
    ],
  })
  cat = (await getItems(database, listId))[1]
})

async function getPrompts() {
  return (await getItems(database, listId)).map((item) => item.prompt)
}

test('getItem returns every stored field', async () => {
  expect(await getItem(database, cat.id)).toEqual({
    id: '2',
    listId: '1',
    sortOrder: 1,
    prompt: 'cat',
    answer: 'Katze',
    languagePair: GERMAN,
    owedCount: 2,
    totalMissCount: 3,
    lastRunStartedAt: null,
  })
})

test('getItem returns null for a deleted item', async () => {
  await deleteItem(database, cat.id, 2000)

  expect(await getItem(database, cat.id)).toBeNull()
})

test('addItem appends to the list', async () => {
  await addItem(database, listId, FOX, 2000)

  expect(await getPrompts()).toEqual(['dog', 'cat', 'fox'])
})

test('addItem rejects the item after the 2,000th', async () => {
  const longListId = await seedWordList(database, { items: buildNumberedPairs(1999) })
  await addItem(database, longListId, FOX, 2000)

  await expect(addItem(database, longListId, FOX, 2000)).rejects.toThrow(ItemLimitError)
})

test('updateItem changes only the prompt and the answer', async () => {
  await updateItem(database, cat.id, FOX, 2000)

  expect(await getItem(database, cat.id)).toEqual({ ...cat, prompt: 'fox', answer: 'rev' })
})

test('updateItem rejects an unknown itemId', async () => {
  await expect(updateItem(database, '999', FOX, 2000)).rejects.toThrow('no row')
})

test('restoreItem brings back the id, counts and languages', async () => {
  await deleteItem(database, cat.id, 2000)

  await restoreItem(database, cat, 3000)

  expect(await getItem(database, cat.id)).toEqual(cat)
})

test('restoreItem puts the item before one added since its deletion', async () => {
  await deleteItem(database, cat.id, 2000)
  await addItem(database, listId, FOX, 2000)

  await restoreItem(database, cat, 3000)

  expect(await getPrompts()).toEqual(['dog', 'cat', 'fox'])
})

test.each([
  ['addItem', () => addItem(database, listId, FOX, 2000)],
  ['updateItem', () => updateItem(database, cat.id, FOX, 2000)],
  ['deleteItem', () => deleteItem(database, cat.id, 2000)],
])('%s sets updatedAt of the list', async (_name, changeItem) => {
  await changeItem()

  expect((await getWordListSummary(database, listId)).updatedAt).toBe(2000)
})
