import { screen } from 'expo-router/testing-library'

import { fillField, pressButton, restartApp } from '../../../test'
import { answerQuestions, getPrompt, openRun, submitAnswer } from '../../../test/practice-actions'

const OWED_DOG = { prompt: 'dog', answer: 'hund', owedCount: 1 }

function openDrill(items) {
  return openRun(/^Practise mistakes/, items)
}

describe('acceptance 3: after five misses', () => {
  let run

  beforeEach(async () => {
    run = await openRun('Practise', [{ prompt: 'dog', answer: 'hund' }])
    await answerQuestions('katt')
    await pressButton('Practise mistakes')
    await answerQuestions('katt', 'katt', 'katt', 'katt')
  })

  test('five answers are owed', async () => {
    expect(await run.getOwedCounts()).toEqual([5])
    expect(screen.getByLabelText('5 to go')).toBeOnTheScreen()
  })

  test('the word is still asked after four correct answers', async () => {
    await answerQuestions('hund', 'hund', 'hund', 'hund')

    expect(getPrompt()).toBe('dog')
  })

  test('the fifth correct answer empties the mistake list', async () => {
    await answerQuestions('hund', 'hund', 'hund', 'hund', 'hund')

    expect(screen.getByRole('heading', { name: 'All learnt' })).toBeOnTheScreen()
    expect(await run.getOwedCounts()).toEqual([0])
  })
})

test('asks only the owed words', async () => {
  await openDrill([{ prompt: 'cat', answer: 'katt' }, OWED_DOG])

  expect(getPrompt()).toBe('dog')
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '1 word left' })
})

test('keeps a miss when the app is killed during its feedback', async () => {
  const { device, listId } = await openDrill([OWED_DOG])
  await submitAnswer('katt')

  await restartApp(device, `/lists/${listId}/mistakes`)

  expect(screen.getByLabelText('2 to go')).toBeOnTheScreen()
})

test.each([
  ['bikkje', 'Starts with “h”'],
  ['hunden', 'Starts with “h” · 4 letters'],
  ['hunn', 'Starts with “h” · Ends with “d”'],
])('tells "hund" from "%s", which is not owed', async (otherAnswer, expectedHint) => {
  await openDrill([OWED_DOG, { prompt: 'dog', answer: otherAnswer }])

  expect(screen.getByText(expectedHint)).toBeOnTheScreen()
})

describe('All learnt', () => {
  beforeEach(async () => {
    await openDrill([OWED_DOG])
    await answerQuestions('katt', 'hund', 'hund')
  })

  test('counts the fixed words and the answers', () => {
    expect(screen.getByLabelText('1 word fixed')).toBeOnTheScreen()
    expect(screen.getByLabelText('3 answers given')).toBeOnTheScreen()
  })

  test('Done returns to a list without mistakes', async () => {
    await pressButton('Done')

    expect(screen.getByRole('button', { name: 'Practise mistakes' })).toBeDisabled()
  })

  test('offers to practise the whole list', async () => {
    await pressButton('Practise the whole list')

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '0/1' })
  })
})

describe('Edit word', () => {
  beforeEach(async () => {
    await openDrill([{ ...OWED_DOG, answer: 'hudn' }])
    await submitAnswer('hund')
    await pressButton('Edit word')
  })

  test('the run goes on with the corrected answer', async () => {
    await fillField(/^Answer/, 'hund')
    await pressButton('Save')

    await submitAnswer('hund')

    expect(screen.getByText('Correct')).toBeOnTheScreen()
  })

  test('the feedback stays if nothing was changed', async () => {
    await pressButton('Close')

    expect(screen.getByText('You wrote hund')).toBeOnTheScreen()
  })

  test('a deleted word is not asked again', async () => {
    await pressButton('Delete word')

    expect(screen.getByRole('heading', { name: 'All learnt' })).toBeOnTheScreen()
  })

  test('undoing the deletion brings the word back', async () => {
    await pressButton('Delete word')

    await pressButton('Undo')

    expect(getPrompt()).toBe('dog')
  })
})
