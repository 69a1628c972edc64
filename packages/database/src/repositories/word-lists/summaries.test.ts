import { getItems, getWordListSummaries, getWordListSummary, recordPracticeAnswer } from '../..'
import { openTestDatabase, seedWordList } from '../../../test'

let database

beforeEach(async () => {
  database = await openTestDatabase()
})

test('counts the items, the mistakes and the owed answers', async () => {
  const listId = await seedWordList(database, {
    items: [
      { prompt: 'dog', answer: 'hund', owedCount: 3 },
      { prompt: 'cat', answer: 'katt', owedCount: 1 },
      { prompt: 'fox', answer: 'rev', totalMissCount: 5 },
    ],
  })

  expect(await getWordListSummary(database, listId)).toMatchObject({
    itemCount: 3,
    mistakeCount: 2,
    totalOwedCount: 4,
  })
})

test('summarises an empty list', async () => {
  await seedWordList(database, { items: [] }, 1000)

  expect(await getWordListSummaries(database)).toEqual([
    {
      id: '1',
      title: 'Animals',
      promptLang: 'en',
      answerLang: 'no',
      source: 'own',
      createdAt: 1000,
      updatedAt: 1000,
      itemCount: 0,
      mistakeCount: 0,
      totalOwedCount: 0,
      lastPractisedAt: null,
    },
  ])
})

test('returns null for an unknown listId', async () => {
  expect(await getWordListSummary(database, 'unknown')).toBeNull()
})

test('orders lists by their latest change or answer', async () => {
  const listId = await seedWordList(database, { title: 'Practised' }, 1000)
  await seedWordList(database, { title: 'Old' }, 2000)
  await seedWordList(database, { title: 'New' }, 4000)
  const [item] = await getItems(database, listId)
  const session = { mode: 'all', startedAt: 1500 }
  await recordPracticeAnswer(database, { session, item, isCorrect: true }, 3000)

  expect(await getWordListSummaries(database)).toMatchObject([
    { title: 'New' },
    { title: 'Practised', lastPractisedAt: 3000 },
    { title: 'Old' },
  ])
})
