import { getDeliveries } from '@tallyword/database'
import { insertFinishedAttempt } from '@tallyword/database/testing'
import { act } from 'expo-router/testing-library'

import { saveAccount } from '../src/features/submission/account/account-storage'
import { createTestDevice } from './create-test-device'
import { advanceTime, renderApp } from './render-app'

export const MAIL_CREDENTIALS = {
  host: 'smtp.school.example',
  port: 465,
  senderAddress: 'tablets@school.example',
  username: 'tablets',
  password: 'stored-password',
}

export async function createDeviceWithAccount() {
  const device = await createTestDevice()
  await saveAccount(device, MAIL_CREDENTIALS)
  return device
}

export function insertResult(device, overrides = {}) {
  return insertFinishedAttempt(device.database, { finishedAt: Date.now(), ...overrides })
}

export async function renderSubmission(device, overrides = {}) {
  return renderApp(device, `/submission/${await insertResult(device, overrides)}`)
}

export async function getStoredStates(device) {
  return (await getDeliveries(device.database)).map((delivery) => delivery.state)
}

/** `fake` is the device's `connectivity`, `appFocus` or `guidedMode`. */
export async function setFakeState(fake, value) {
  act(() => fake.state.setValue(value))
  await advanceTime(0)
}
