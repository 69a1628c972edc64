import { saveDeliveryStatus } from '@tallyword/database'
import { screen } from 'expo-router/testing-library'

import { createTestDevice, renderApp } from '../../../test'
import { createDeviceWithAccount, insertResult } from '../../../test/submission-setup'

test('counts the waiting and the sent results', async () => {
  const device = await createTestDevice()
  const sentStatus = { state: 'sent', failureCount: 0, nextRetryAt: null, errorCode: null }
  await saveDeliveryStatus(device.database, await insertResult(device), sentStatus)
  await insertResult(device)

  await renderApp(device, '/settings')

  expect(await screen.findByText('1 waiting · 1 sent')).toBeOnTheScreen()
})

test.each([
  ['Not set up', createTestDevice],
  ['tablets@school.example', createDeviceWithAccount],
])('describes the sending account as "%s"', async (description, createDevice) => {
  await renderApp(await createDevice(), '/settings')

  expect(await screen.findByText(description)).toBeOnTheScreen()
})

test('shows that the login was refused', async () => {
  const device = await createDeviceWithAccount()
  device.resultMailer.failSends('loginRefused')
  await insertResult(device)

  await renderApp(device, '/settings')

  expect(await screen.findByText('Password refused')).toBeOnTheScreen()
})
