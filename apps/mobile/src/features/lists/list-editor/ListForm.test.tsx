import { seedWordList } from '@tallyword/database/testing'
import { screen } from 'expo-router/testing-library'

import {
  createTestDevice,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../../test'

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'nb' }] }))

async function openNewList() {
  const device = await createTestDevice()
  await renderApp(device, '/lists/new')
  return device
}

test('the languages default to the device language', async () => {
  await openNewList()

  expect(screen.getByRole('button', { name: 'Asks in Norwegian' })).toBeOnTheScreen()
})

test('the languages default to the last choice after a restart', async () => {
  const device = await openNewList()
  await fillField('Title', 'Bones')
  await pressButton('Asks in Norwegian')
  await pressControl('radio', 'Latin, Latina')
  await pressButton('Create list')

  await restartApp(device, '/lists/new')

  expect(screen.getByRole('button', { name: 'Asks in Latin' })).toBeOnTheScreen()
})

test('the language picker searches native names', async () => {
  await openNewList()
  await pressButton('Asks in Norwegian')

  await fillField('Search languages', 'deutsch ')

  expect(screen.getByRole('radio')).toHaveAccessibleName('German, Deutsch')
})

test.each([
  ['blank', '  ', 'Give the list a title.'],
  ['61-character', 'x'.repeat(61), 'Too long. Use 60 characters or fewer.'],
])('a %s title shows a message', async (_description, title, expectedMessage) => {
  await openNewList()

  await fillField('Title', title)
  await pressButton('Create list')

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage)
})

test('List detail shows an edited title', async () => {
  const device = await createTestDevice()
  await renderApp(device, `/lists/${await seedWordList(device.database)}`)

  await pressButton('Edit')
  await fillField('Title', 'Pets')
  await pressButton('Save')

  expect(screen.getByRole('heading', { name: 'Pets' })).toBeOnTheScreen()
})
