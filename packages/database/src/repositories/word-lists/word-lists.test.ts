import fc from 'fast-check'

import {
  createWordLists,
  deleteWordList,
  getItems,
  getWordListSummaries,
  getWordListSummary,
  ItemLimitError,
  reverseWordList,
  updateWordListDetails,
} from '../..'
import { buildNumberedPairs, buildWordList, openTestDatabase, seedWordList } from '../../../test'

let database

beforeEach(async () => {
  database = await openTestDatabase()
})

describe('createWordLists', () => {
  test.each(['007', 'null', '["a"]', `"; DROP TABLE items; --'\\`, '𠮷 كتاب'])(
    'stores %s as text',
    async (text) => {
      const list = buildWordList({ items: [{ prompt: text, answer: text }] })

      const [listId] = await createWordLists(database, [list], 1000)

      expect(await getItems(database, listId)).toMatchObject([{ prompt: text, answer: text }])
    },
  )

  test.each([1, 2000])('uses 4 statements for %i items', async (itemCount) => {
    const initialStatementCount = database.driver.getStatementCount()

    await createWordLists(database, [buildWordList({ items: buildNumberedPairs(itemCount) })], 1000)

    expect(database.driver.getStatementCount() - initialStatementCount).toBe(4)
  })

  test('stores no list when one has more than 2,000 items', async () => {
    const lists = [buildWordList(), buildWordList({ items: buildNumberedPairs(2001) })]

    await expect(createWordLists(database, lists, 1000)).rejects.toThrow(ItemLimitError)

    expect(await getWordListSummaries(database)).toEqual([])
  })
})

test('updateWordListDetails changes the title and the languages', async () => {
  const listId = await seedWordList(database)
  const details = { title: 'Tiere', promptLang: 'de', answerLang: 'es' }

  await updateWordListDetails(database, listId, details, 2000)

  expect(await getWordListSummary(database, listId)).toMatchObject({ ...details, updatedAt: 2000 })
})

test('deleteWordList deletes the items of that list only', async () => {
  const deletedListId = await seedWordList(database)
  await seedWordList(database, { items: [{ prompt: 'fox', answer: 'rev' }] })

  await deleteWordList(database, deletedListId)

  expect(await database.getAll('SELECT prompt FROM items')).toEqual([{ prompt: 'fox' }])
})

describe('reverseWordList', () => {
  async function reverseItem(item) {
    const listId = await seedWordList(database, { items: [item] })
    await reverseWordList(database, listId, 2000)
    return (await getItems(database, listId))[0]
  }

  test('swaps the sides of an item and keeps its counts', async () => {
    const item = await reverseItem({ prompt: 'hund', answer: 'dog', owedCount: 2 })

    expect(item).toMatchObject({ prompt: 'dog', answer: 'hund', owedCount: 2 })
  })

  test("swaps an item's own languages", async () => {
    const languagePair = { promptLang: 'de', answerLang: 'es' }

    const item = await reverseItem({ prompt: 'Hund', answer: 'perro', languagePair })

    expect(item.languagePair).toEqual({ promptLang: 'es', answerLang: 'de' })
  })

  test('swaps the languages of the list', async () => {
    const listId = await seedWordList(database, { promptLang: 'en', answerLang: 'no' })

    await reverseWordList(database, listId, 2000)

    expect(await getWordListSummary(database, listId)).toMatchObject({
      promptLang: 'no',
      answerLang: 'en',
    })
  })

  test('changes nothing when applied twice', async () => {
    const text = fc.string({ unit: 'grapheme', minLength: 1 })
    const item = fc.record({
      prompt: text,
      answer: text,
      owedCount: fc.nat(9),
      languagePair: fc.constantFrom(undefined, { promptLang: 'de', answerLang: 'es' }),
    })
    const readList = (id) => Promise.all([getWordListSummary(database, id), getItems(database, id)])

    await fc.assert(
      fc.asyncProperty(fc.array(item), async (items) => {
        const listId = await seedWordList(database, { items }, 1000)
        const originalList = await readList(listId)

        await reverseWordList(database, listId, 1000)
        await reverseWordList(database, listId, 1000)

        expect(await readList(listId)).toEqual(originalList)
      }),
      { seed: 1 },
    )
  })
})
