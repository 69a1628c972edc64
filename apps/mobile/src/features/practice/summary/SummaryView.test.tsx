import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'

import { advanceTime, pressButton } from '../../../../test'
import { answerQuestions, openRun } from '../../../../test/practice-actions'

// One answer fits every prompt, so the tests do not depend on the shuffled order.
const ITEMS = ['big', 'large', 'great'].map((prompt) => ({ prompt, answer: 'stor' }))

/** Dispatches the navigation action of Android's back button and the iOS back gesture. */
async function pressSystemBack() {
  act(() => router.back())
  await advanceTime(0)
}

describe('after a run with one miss', () => {
  beforeEach(async () => {
    await openRun('Practise', ITEMS)
    await answerQuestions('stor', 'liten', 'stor')
  })

  test('shows the score and the number added to the mistake list', () => {
    expect(screen.getByLabelText('2 of 3 correct')).toBeOnTheScreen()
    expect(screen.getByLabelText('67% correct')).toBeOnTheScreen()
    expect(screen.getByLabelText('1 added to mistake list')).toBeOnTheScreen()
  })

  test('lists the missed word with its owed count', () => {
    expect(screen.getByText('stor')).toBeOnTheScreen()
    expect(screen.getByLabelText('1 to go')).toBeOnTheScreen()
  })

  test('Done returns to the list with fresh counts', async () => {
    await pressButton('Done')

    expect(screen.getByRole('button', { name: 'Practise mistakes (1)' })).toBeOnTheScreen()
  })
})

test.each([
  [1, 0],
  [2, 1],
])('a perfect run with %i owed has %i button for the drill', async (owedCount, buttonCount) => {
  await openRun('Practise', [{ ...ITEMS[0], owedCount }])

  await answerQuestions('stor')

  expect(screen.queryAllByRole('button', { name: 'Practise mistakes' })).toHaveLength(buttonCount)
})

describe.each([
  ['Close', () => pressButton('Close')],
  ['the system back action', pressSystemBack],
])('%s', (_name, stopRun) => {
  test('shows the summary so far', async () => {
    await openRun('Practise', ITEMS)
    await answerQuestions('stor')

    await stopRun()

    expect(screen.getByLabelText('1 of 1 correct')).toBeOnTheScreen()
    expect(screen.getByText('2 words not reached. They come first next time.')).toBeOnTheScreen()
  })

  test('leaves the summary', async () => {
    const { listId } = await openRun('Practise', ITEMS)
    await answerQuestions('stor')
    await stopRun()

    await stopRun()

    expect(screen).toHavePathname(`/lists/${listId}`)
  })

  test('leaves at once before the first answer', async () => {
    const { listId } = await openRun('Practise', ITEMS)

    await stopRun()

    expect(screen).toHavePathname(`/lists/${listId}`)
  })
})

test('a stopped mistake drill can be resumed', async () => {
  await openRun(/^Practise mistakes/, [{ ...ITEMS[0], owedCount: 3 }])
  await answerQuestions('stor')
  await pressButton('Close')

  await pressButton('Practise mistakes')

  expect(screen.getByRole('heading', { name: 'big' })).toBeOnTheScreen()
})
