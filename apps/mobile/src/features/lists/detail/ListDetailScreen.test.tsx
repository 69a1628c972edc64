import { getWordListSummaries } from '@tallyword/database'
import { seedWordList } from '@tallyword/database/testing'
import { screen } from 'expo-router/testing-library'

import { createTestDevice, pressButton, renderApp } from '../../../../test'

async function openListDetail(listOverrides) {
  const device = await createTestDevice()
  await renderApp(device, `/lists/${await seedWordList(device.database, listOverrides)}`)
  return device
}

describe('acceptance 5: Reverse direction', () => {
  const NORWEGIAN_LIST = {
    promptLang: 'no',
    answerLang: 'en',
    items: [{ prompt: 'hund', answer: 'dog', owedCount: 2 }],
  }

  test('swaps the prompt and the answer, and keeps the counts', async () => {
    await openListDetail(NORWEGIAN_LIST)

    await pressButton('Reverse direction')

    expect(screen.getByRole('button', { name: 'dog, hund, 2 misses, 2 to go' })).toBeOnTheScreen()
  })

  test('swaps the languages', async () => {
    await openListDetail(NORWEGIAN_LIST)

    await pressButton('Reverse direction')

    expect(screen.getByLabelText('English to Norwegian')).toBeOnTheScreen()
  })
})

test('Practise mistakes is disabled while the mistake list is empty', async () => {
  await openListDetail()

  expect(screen.getByRole('button', { name: 'Practise mistakes' })).toBeDisabled()
})

test('Practise is disabled while the list has no items', async () => {
  await openListDetail({ items: [] })

  expect(screen.getByRole('button', { name: 'Practise' })).toBeDisabled()
})

test('a confirmed deletion returns to Lists without the list', async () => {
  await openListDetail()

  await pressButton('Delete')
  await pressButton('Delete list')

  expect(screen.getByRole('heading', { name: 'No lists yet' })).toBeOnTheScreen()
})

test('a cancelled deletion keeps the list', async () => {
  const device = await openListDetail()

  await pressButton('Delete')
  await pressButton('Cancel')

  expect(await getWordListSummaries(device.database)).toHaveLength(1)
})

test('an unknown listId shows the not-found state', async () => {
  await renderApp(await createTestDevice(), '/lists/404')

  expect(screen.getByRole('heading', { name: 'Nothing here' })).toBeOnTheScreen()
})
