import AsyncStorage from '@react-native-async-storage/async-storage'
import { seedWordList } from '@tallyword/database/testing'
import { screen } from 'expo-router/testing-library'

import { createTestDevice, pressButton, renderApp } from '../../test'

async function launchWithFailingDatabase() {
  const device = await createTestDevice()
  await seedWordList(device.database)
  device.openSqlDriver.mockRejectedValueOnce(new Error('disk I/O error'))
  await renderApp(device)
}

test('a database that fails to open shows the retry screen', async () => {
  await launchWithFailingDatabase()

  expect(screen.getByRole('heading', { name: 'Could not open your lists' })).toBeOnTheScreen()
})

test('a successful retry shows the stored lists', async () => {
  await launchWithFailingDatabase()

  await pressButton('Try again')

  expect(screen.getByRole('button', { name: /^Animals,/ })).toBeOnTheScreen()
})

test('starts when the last chosen languages cannot be read', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk I/O error'))

  await renderApp(await createTestDevice())

  expect(screen.getByRole('heading', { name: 'No lists yet' })).toBeOnTheScreen()
})
