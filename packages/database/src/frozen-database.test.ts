import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import {
  getDeliveries,
  getListWithItems,
  getRunningAttempt,
  getSettings,
  getTestResult,
  openDatabase,
} from '.'
import { createTestDriver } from '../test'

describe('a database of schema version 3', () => {
  let database

  beforeEach(async () => {
    const driver = createTestDriver()
    await driver.executeScript(readFileSync(join(__dirname, '../fixtures/v3/database.sql'), 'utf8'))
    database = await openDatabase(driver)
  })

  test('keeps its list, items and counts', async () => {
    expect(await getListWithItems(database, '1')).toMatchObject({
      list: {
        title: 'Animals',
        promptLang: 'en',
        answerLang: 'no',
        lastPractisedAt: 1799020802000,
      },
      items: [
        { prompt: 'bear', answer: 'bjørn', owedCount: 2, totalMissCount: 5 },
        { prompt: 'cat', answer: 'Katze', languagePair: { promptLang: 'en', answerLang: 'de' } },
      ],
    })
  })

  test('keeps its settings', async () => {
    expect(await getSettings(database)).toEqual({
      matchingOptions: { ignoreCase: false, ignoreAccents: true, trimPunctuation: true },
      appearance: 'dark',
    })
  })

  test('keeps its unsent result in the queue', async () => {
    expect(await getDeliveries(database)).toMatchObject([
      { studentName: 'Åse Berg', state: 'queued', errorCode: 'offline' },
    ])
  })

  test('keeps the answers of its finished attempt', async () => {
    expect(await getTestResult(database, 'a'.repeat(32))).toMatchObject({
      score: 2,
      answers: [{ givenAnswer: 'hund' }, { givenAnswer: 'bjørn' }, { givenAnswer: 'pinsvin' }],
      deviations: [{ kind: 'lockOff' }],
    })
  })

  test('keeps its running attempt', async () => {
    expect(await getRunningAttempt(database)).toMatchObject({
      studentName: 'Ola Lund',
      givenAnswers: ['hund'],
      draftAnswer: 'bjø',
    })
  })
})
