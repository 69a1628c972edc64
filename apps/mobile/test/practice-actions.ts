import { getItems } from '@tallyword/database'
import { seedWordList } from '@tallyword/database/testing'
import { fireEvent, screen } from 'expo-router/testing-library'

import { createTestDevice } from './create-test-device'
import { advanceTime, renderApp } from './render-app'
import { fillField, pressButton } from './user-actions'

// Longer than the timeout after which a tap no longer counts as part of a double tap.
const TIME_AFTER_RETURN_MS = 400

/** Stores the list "Animals" with `items`, and presses `buttonName` on its detail screen. */
export async function openRun(buttonName, items) {
  const device = await createTestDevice()
  const listId = await seedWordList(device.database, { items })
  await renderApp(device)
  await pressButton(/^Animals,/)
  await pressButton(buttonName)

  const getOwedCounts = async () =>
    (await getItems(device.database, listId)).map((item) => item.owedCount)
  return { device, listId, getOwedCounts }
}

export function getPrompt() {
  return screen.getByRole('heading').props.children
}

export async function pressReturn() {
  // The feedback card hides the focused input from screen readers.
  fireEvent(screen.getByLabelText('Your answer', { includeHiddenElements: true }), 'submitEditing')
  await advanceTime(0)
  await advanceTime(TIME_AFTER_RETURN_MS)
}

export async function submitAnswer(answer) {
  await fillField('Your answer', answer)
  await pressReturn()
}

/** Submits each of `answers`, and continues after each. */
export async function answerQuestions(...answers) {
  for (const answer of answers) {
    await submitAnswer(answer)
    await pressReturn()
  }
}
