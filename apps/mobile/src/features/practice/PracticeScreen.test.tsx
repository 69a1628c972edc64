import { saveSettings } from '@tallyword/database'
import { buildNumberedPairs, seedWordList } from '@tallyword/database/testing'
import { fireEvent, screen } from 'expo-router/testing-library'

import {
  advanceTime,
  createTestDevice,
  fillField,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test'
import {
  answerQuestions,
  getPrompt,
  openRun,
  pressReturn,
  submitAnswer,
} from '../../../test/practice-actions'

const DOG = { prompt: 'dog', answer: 'hund' }
const CAT = { prompt: 'cat', answer: 'katt' }

describe('marking', () => {
  test('acceptance 4: an answer matches after normalisation', async () => {
    await openRun('Practise', [{ prompt: 'hund', answer: 'dog' }])

    await fillField('Your answer', '  Dog ')
    await pressButton('Submit')

    expect(screen.getByText('Correct')).toBeOnTheScreen()
  })

  test('follows the matching settings', async () => {
    const { device, listId } = await openRun('Practise', [DOG])
    const matchingOptions = { ignoreCase: false, ignoreAccents: false, trimPunctuation: true }
    await saveSettings(device.database, { matchingOptions, appearance: 'system' })
    await restartApp(device, `/lists/${listId}/practice`)

    await submitAnswer('Hund')

    expect(screen.getByText('Only the capitals differ')).toBeOnTheScreen()
  })

  test("uses an item's own answer language", async () => {
    const languagePair = { promptLang: 'en', answerLang: 'tr' }
    await openRun('Practise', [{ prompt: 'lukewarm', answer: 'ılık', languagePair }])

    await submitAnswer('ILIK')

    expect(screen.getByText('Write in Turkish')).toBeOnTheScreen()
    expect(screen.getByText('Correct')).toBeOnTheScreen()
  })

  test('"Don\'t know" counts as a miss', async () => {
    const { getOwedCounts } = await openRun('Practise', [DOG])

    await pressButton("Don't know")

    expect(await getOwedCounts()).toEqual([1])
  })
})

describe('submitting', () => {
  test('a blank answer records nothing', async () => {
    const { getOwedCounts } = await openRun('Practise', [DOG])

    await submitAnswer(' \uFFFC')

    expect(await getOwedCounts()).toEqual([0])
  })

  test('a doubled submit records one answer', async () => {
    const { getOwedCounts } = await openRun('Practise', [DOG])
    await fillField('Your answer', 'katt')

    fireEvent(screen.getByLabelText('Your answer'), 'submitEditing')
    await pressReturn()

    expect(await getOwedCounts()).toEqual([1])
  })

  test('a double tap on Continue does not press "Don\'t know"', async () => {
    const { getOwedCounts } = await openRun('Practise', [DOG, { prompt: 'hound', answer: 'hund' }])
    await submitAnswer('hund')

    fireEvent.press(screen.getByRole('button', { name: 'Continue' }))
    await advanceTime(0)
    await pressButton("Don't know")

    expect(await getOwedCounts()).toEqual([0, 0])
  })

  test('one input stays mounted, and is empty for the next word', async () => {
    await openRun('Practise', [DOG, CAT])
    const input = screen.getByLabelText('Your answer')

    await answerQuestions('rev')

    expect(input).toBeOnTheScreen()
    expect(input).toHaveDisplayValue('')
  })

  test.each([20, 2000])('an answer in a list of %i items runs 1 statement', async (itemCount) => {
    const { device } = await openRun('Practise', buildNumberedPairs(itemCount))
    const initialStatementCount = device.database.driver.getStatementCount()

    await answerQuestions('rev')

    expect(device.database.driver.getStatementCount() - initialStatementCount).toBe(1)
  })
})

describe('after a failed write', () => {
  let run

  beforeEach(async () => {
    run = await openRun('Practise', [DOG])
    run.device.database.driver.failWrites()
    await submitAnswer('katt')
  })

  test('"Could not save" shows and the text is kept', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Could not save')
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('katt')
  })

  test('a second submit records the answer once', async () => {
    run.device.database.driver.restoreWrites()

    await pressButton('Submit')

    expect(await run.getOwedCounts()).toEqual([1])
  })
})

describe('questions', () => {
  test('progress counts answered words against the total', async () => {
    await openRun('Practise', [DOG, CAT])

    await submitAnswer('rev')

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '1/2' })
  })

  test('short runs cover the whole list before any word repeats', async () => {
    const { device, listId } = await openRun('Practise', buildNumberedPairs(5))
    const askedPrompts = new Set()

    for (let runIndex = 0; runIndex < 5; runIndex += 1) {
      askedPrompts.add(getPrompt())
      await submitAnswer('rev')
      await restartApp(device, `/lists/${listId}/practice`)
    }

    expect(askedPrompts.size).toBe(5)
  })

  test('a list without words offers to add one', async () => {
    const device = await createTestDevice()
    const listId = await seedWordList(device.database, { items: [] })
    await renderApp(device, `/lists/${listId}/practice`)

    await pressButton('Add word')

    expect(screen).toHavePathname(`/lists/${listId}/items/new`)
  })

  test('an unknown list shows the not-found state', async () => {
    await renderApp(await createTestDevice(), '/lists/999/practice')

    expect(screen.getByRole('heading', { name: 'Nothing here' })).toBeOnTheScreen()
  })
})
