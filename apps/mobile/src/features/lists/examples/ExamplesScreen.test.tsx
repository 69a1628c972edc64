import { getWordListSummaries } from '@tallyword/database'
import { screen } from 'expo-router/testing-library'

import { createTestDevice, pressButton, renderApp } from '../../../../test'

test('an added example is an ordinary list', async () => {
  await renderApp(await createTestDevice(), '/examples')

  await pressButton('Add Animals in Norwegian')
  await pressButton('Done')

  expect(screen.getByRole('button', { name: /^Animals in Norwegian,/ })).toBeOnTheScreen()
})

test('an added example is not offered again', async () => {
  await renderApp(await createTestDevice(), '/examples')

  await pressButton('Add Animals in Norwegian')

  expect(screen.queryByRole('button', { name: 'Add Animals in Norwegian' })).toBeNull()
})

test('"Add all" stores every example', async () => {
  const device = await createTestDevice()
  await renderApp(device, '/examples')

  await pressButton('Add all 8 lists')

  expect(await getWordListSummaries(device.database)).toHaveLength(8)
})
