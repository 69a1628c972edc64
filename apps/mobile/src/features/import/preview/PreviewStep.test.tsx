import { serializeListFile } from '@tallyword/core'
import { screen } from 'expo-router/testing-library'

import { fillField, pressButton, pressControl } from '../../../../test'
import { getStoredLists, pasteIntoImport } from '../../../../test/import-actions'

const TABLE = 'Animals\nEnglish;Norwegian;German\ndog;hund;Hund'
const OVER_LIMIT_TEXT = `Terms\n${'dog;hund\n'.repeat(2001)}`

test('names a skipped line with its number and reason', async () => {
  await pasteIntoImport('Essen\nder Käse;cheese\n\ndas Gemüse')

  expect(screen.getByText('Line 4, “das Gemüse”, has no answer.')).toBeOnTheScreen()
})

test.each(['Column names left out', '1 extra column left out'])('says "%s"', async (notice) => {
  await pasteIntoImport(TABLE)

  expect(screen.getByText(notice)).toBeOnTheScreen()
})

test('shows the last row after Show all', async () => {
  await pasteIntoImport(`${'dog;hund\n'.repeat(6)}cat;katt`)

  await pressButton('Show all 7')

  expect(screen.getByText('katt')).toBeOnTheScreen()
})

test('asks for a title when the text has none', async () => {
  await pasteIntoImport('dog;hund')

  await pressButton('Import 1 word')

  expect(screen.getByRole('alert')).toHaveTextContent('Give the list a title.')
})

test('swaps the sides and every language', async () => {
  const item = {
    prompt: 'cat',
    answer: 'Katze',
    languagePair: { promptLang: 'en', answerLang: 'de' },
  }
  const device = await pasteIntoImport(
    serializeListFile({ title: 'Animals', promptLang: 'en', answerLang: 'no', items: [item] }),
  )

  await pressButton('Swap sides')
  await pressButton('Import 1 word')

  expect(await getStoredLists(device)).toMatchObject([
    {
      promptLang: 'no',
      answerLang: 'en',
      items: [
        { prompt: 'Katze', answer: 'cat', languagePair: { promptLang: 'de', answerLang: 'en' } },
      ],
    },
  ])
})

test('splits 2,001 items into two numbered lists', async () => {
  await pasteIntoImport(OVER_LIMIT_TEXT)

  await pressButton('Import as 2 lists')

  expect(screen.getAllByRole('button', { name: /^Terms \([12]\/2\)/ })).toHaveLength(2)
})

test('stores nothing and keeps the preview when the save fails', async () => {
  const device = await pasteIntoImport(OVER_LIMIT_TEXT)
  device.database.driver.failWrites(/INTO items/)

  await pressButton('Import as 2 lists')

  expect(await getStoredLists(device)).toEqual([])
  expect(screen.getByText('Could not save')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Import as 2 lists' })).toBeEnabled()
})

describe('Adjust', () => {
  async function importWithChoice(choiceName) {
    await pressButton('Adjust')
    await pressControl('radio', choiceName)
    await pressButton('Done')
    await pressButton(/^Import \d/)
  }

  test.each([
    [
      'Between word and answer: Comma',
      'Words\nbig,stor; svær',
      { items: [{ answer: 'stor; svær' }] },
    ],
    [
      'The first line is: The title',
      'Week 3: pets\ndog: hund',
      { title: 'Week 3: pets', itemCount: 1 },
    ],
    ['Column to answer: German', TABLE, { answerLang: 'de', items: [{ answer: 'Hund' }] }],
    ['Column to ask: Norwegian', TABLE, { items: [{ prompt: 'hund', answer: 'dog' }] }],
  ])('applies "%s"', async (choiceName, text, expectedList) => {
    const device = await pasteIntoImport(text)

    await importWithChoice(choiceName)

    expect(await getStoredLists(device)).toMatchObject([expectedList])
  })

  test('keeps a title that the user typed', async () => {
    const device = await pasteIntoImport('Week 3: pets\ndog: hund')
    await fillField('Title', 'My words')

    await importWithChoice('The first line is: The title')

    expect(await getStoredLists(device)).toMatchObject([{ title: 'My words' }])
  })
})
