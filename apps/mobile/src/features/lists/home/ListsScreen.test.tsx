import { recordAnswer } from '@tallyword/database'
import { seedWordList } from '@tallyword/database/testing'
import { screen } from 'expo-router/testing-library'

import { createTestDevice, fillField, pressButton, renderApp } from '../../../../test'

test('acceptance 1: a fresh install shows the empty state', async () => {
  await renderApp(await createTestDevice())

  expect(screen.getByRole('heading', { name: 'No lists yet' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'New list' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Add example lists' })).toBeOnTheScreen()
})

test('acceptance 2: a created list shows with its item count', async () => {
  await renderApp(await createTestDevice())

  await pressButton('New list')
  await fillField('Title', 'Animals EN-NO')
  await pressButton('Create list')
  await pressButton('Add word')
  for (const [prompt, answer] of [
    ['dog', 'hund'],
    ['cat', 'katt'],
    ['bear', 'bjørn'],
  ]) {
    await fillField(/^Prompt/, prompt)
    await fillField(/^Answer/, answer)
    await pressButton('Save & next')
  }
  await pressButton('Close')
  await pressButton('Back')

  expect(screen.getByRole('button', { name: /^Animals EN-NO,.* 3 words/ })).toBeOnTheScreen()
})
