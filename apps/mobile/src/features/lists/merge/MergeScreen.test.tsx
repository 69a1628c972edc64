import { buildNumberedPairs, seedWordList } from '@tallyword/database/testing'
import { screen } from 'expo-router/testing-library'

import { createTestDevice, pressButton, pressControl, renderApp } from '../../../../test'

const ANIMALS = { title: 'Animals' }
const FARM = {
  title: 'Farm',
  items: [
    { prompt: 'dog', answer: 'hund' },
    { prompt: 'cow', answer: 'ku' },
    { prompt: 'pig', answer: 'gris' },
  ],
}
const FULL_LIST = { title: 'Numbers', items: buildNumberedPairs(2000) }

async function openMerge(lists) {
  const device = await createTestDevice()
  for (const list of lists) await seedWordList(device.database, list)
  await renderApp(device)
  await pressButton('Merge all')
}

test('acceptance 6: two lists of 3 items that share a pair merge into 5 items', async () => {
  await openMerge([ANIMALS, FARM])

  await pressButton('Create Master list')

  expect(screen.getByRole('heading', { name: 'Master list' })).toBeOnTheScreen()
  expect(screen.getByText('5 words')).toBeOnTheScreen()
})

test('a result over 2,000 items is refused with its count', async () => {
  await openMerge([ANIMALS, FARM, FULL_LIST])

  expect(screen.getByText('2,005 words is too many')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Create Master list' })).toBeDisabled()
})

test('unticking a list updates the resulting count', async () => {
  await openMerge([ANIMALS, FARM, FULL_LIST])

  await pressControl('checkbox', /^Numbers/)

  expect(screen.getByText('The Master list gets 5 words')).toBeOnTheScreen()
})

test('one ticked list cannot be merged', async () => {
  await openMerge([ANIMALS, FARM])

  await pressControl('checkbox', /^Farm/)

  expect(screen.getByRole('button', { name: 'Create Master list' })).toBeDisabled()
})
