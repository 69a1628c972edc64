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

test('Merge all is disabled with one list, and says why', async () => {
  const device = await createTestDevice()
  await seedWordList(device.database)

  await renderApp(device)

  expect(screen.getByRole('button', { name: 'Merge all, Needs 2 lists' })).toBeDisabled()
})

describe('search', () => {
  async function searchLists(searchText) {
    const device = await createTestDevice()
    await seedWordList(device.database, { title: 'Animals' })
    await seedWordList(device.database, {
      title: 'Еда',
      items: [{ prompt: 'light', answer: 'φως' }],
    })
    await renderApp(device)
    await fillField('Search lists and words', searchText)
  }

  test.each([
    ['a Cyrillic title', 'еДА', 'Еда'],
    ['a Norwegian answer', 'BJØRN', 'Animals'],
    ['a Greek answer', 'ΦΩΣ', 'Еда'],
  ])('finds %s in another case', async (_description, searchText, expectedTitle) => {
    await searchLists(searchText)

    expect(screen.getByText(/^(Animals|Еда)$/)).toHaveTextContent(expectedTitle)
  })

  test('says when nothing matches', async () => {
    await searchLists('zebra')

    expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen()
  })

  test('opens a list at its matching words', async () => {
    await searchLists('katt')

    await pressButton(/^Animals,/)

    expect(screen.getByText(/^(dog|cat|bear)$/)).toHaveTextContent('cat')
  })
})
