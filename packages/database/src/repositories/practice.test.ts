import { deleteWordList, getItem, getItems, recordPracticeAnswer } from '..'
import { openTestDatabase, seedWordList } from '../../test'

let database
let listId
let session
let itemId

beforeEach(async () => {
  database = await openTestDatabase()
  listId = await seedWordList(database)
  session = { mode: 'all', startedAt: 2000 }
  itemId = (await getItems(database, listId))[0].id
})

async function recordAnswers(...outcomes) {
  for (const isCorrect of outcomes) {
    const item = await getItem(database, itemId)
    await recordPracticeAnswer(database, { session, item, isCorrect }, 3000)
  }
}

function getSessionRows() {
  return database.getAll('SELECT correct_count, wrong_count FROM practice_sessions')
}

test('stores the counts of the item', async () => {
  await recordAnswers(false, false, true)

  expect(await getItem(database, itemId)).toMatchObject({ owedCount: 1, totalMissCount: 2 })
})

test('adds up the answers of a run in one session', async () => {
  await recordAnswers(false, true, true)

  expect(await getSessionRows()).toEqual([{ correct_count: 2, wrong_count: 1 }])
})

test('stores a later run as another session', async () => {
  await recordAnswers(true)
  session = { ...session, startedAt: 2500 }

  await recordAnswers(true)

  expect(await getSessionRows()).toHaveLength(2)
})

test.each([
  ['all', 2000],
  ['mistakes', null],
])('an answer in mode %s leaves lastRunStartedAt at %s', async (mode, expectedTime) => {
  session = { ...session, mode }

  await recordAnswers(true)

  expect((await getItem(database, itemId)).lastRunStartedAt).toBe(expectedTime)
})

test('leaves the item unchanged when the session cannot be written', async () => {
  session = { ...session, mode: 'invalid' }

  await expect(recordAnswers(false)).rejects.toThrow('CHECK constraint failed')

  expect((await getItem(database, itemId)).owedCount).toBe(0)
})

test('sessions are deleted with their list', async () => {
  await recordAnswers(true)

  await deleteWordList(database, listId)

  expect(await getSessionRows()).toEqual([])
})
