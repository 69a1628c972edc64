import { insertFinishedAttempt } from '@tallyword/database/testing'
import { screen } from 'expo-router/testing-library'

import { createTestDevice, pressButton, renderApp } from '../../../test'
import { receiveClassTest, START_PATH } from '../../../test/class-test-setup'

async function renderListsWithTest() {
  const device = await createTestDevice()
  await receiveClassTest(device, { timeLimitMin: 15 })
  await renderApp(device)
}

test('shows a received test on Lists', async () => {
  await renderListsWithTest()

  expect(screen.getByText('Class test · 3 words · 15 min')).toBeOnTheScreen()
})

test('opens Class test start', async () => {
  await renderListsWithTest()

  await pressButton('Take the test Week 12: Animals')

  expect(screen).toHavePathname(START_PATH)
})

test('removes the card after a confirmation', async () => {
  await renderListsWithTest()

  await pressButton('Remove the test Week 12: Animals')
  await pressButton('Remove')

  expect(screen.queryByText('Week 12: Animals')).toBeNull()
})

test('shows no card for a test that was taken', async () => {
  const device = await createTestDevice()
  await insertFinishedAttempt(device.database)

  await renderApp(device)

  expect(screen.queryByText('Take the test')).toBeNull()
})
