import { screen } from 'expo-router/testing-library'

import { pressButton, renderApp } from '../../../test'
import { createDeviceWithAccount, insertResult, setFakeState } from '../../../test/submission-setup'

let device

beforeEach(async () => {
  device = await createDeviceWithAccount()
  device.connectivity.state.setValue(false)
  await insertResult(device)
  await renderApp(device)
})

test('leads from Lists to the results queue', async () => {
  await pressButton('1 result not sent yet, No connection')

  expect(screen).toHavePathname('/results-queue')
})

test('disappears once every result is sent', async () => {
  await screen.findByText('1 result not sent yet')

  await setFakeState(device.connectivity, true)

  expect(screen.queryByText(/not sent yet/)).toBeNull()
})
