import {
  countMergedItems,
  getItems,
  getWordListSummary,
  ItemLimitError,
  mergeWordLists,
} from '../..'
import { buildNumberedPairs, openTestDatabase, seedWordList } from '../../../test'

let database
let listIds

beforeEach(async () => {
  database = await openTestDatabase()
  const dog = { prompt: 'dog', answer: 'hund', owedCount: 2 }
  listIds = [
    await seedWordList(database, { items: [dog, { prompt: 'cat', answer: 'katt' }] }),
    await seedWordList(database, { items: [{ prompt: 'fox', answer: 'rev' }, dog] }),
  ]
})

function mergeLists(selectedListIds) {
  return mergeWordLists(database, { listIds: selectedListIds, title: 'Master list' }, 2000)
}

test('stores the distinct pairs of the selected lists, oldest list first', async () => {
  await seedWordList(database, { title: 'Not selected' })

  const items = await getItems(database, await mergeLists(listIds))

  expect(items.map((item) => item.prompt)).toEqual(['dog', 'cat', 'fox'])
})

test('merging twice does not double the owed counts', async () => {
  const firstMasterId = await mergeLists(listIds)

  const secondMasterId = await mergeLists([...listIds, firstMasterId])

  expect((await getWordListSummary(database, secondMasterId)).totalOwedCount).toBe(4)
})

test('rejects a result of more than 2,000 items', async () => {
  const longListId = await seedWordList(database, { items: buildNumberedPairs(1998) })

  await expect(mergeLists([...listIds, longListId])).rejects.toThrow(ItemLimitError)
})

test('countMergedItems counts a shared pair once', async () => {
  await seedWordList(database, { title: 'Not selected' })

  expect(await countMergedItems(database, listIds)).toBe(3)
})
