import { recordHandOver } from '@tallyword/database'
import { screen } from 'expo-router/testing-library'

import { pressButton, renderApp, restartApp } from '../../../../test'
import {
  createDeviceWithAccount,
  getStoredStates,
  insertResult,
  MAIL_CREDENTIALS,
} from '../../../../test/submission-setup'
import { saveAccount } from '../account/account-storage'

let device

async function renderQueue(overrides) {
  await insertResult(device, overrides)
  await renderApp(device, '/results-queue')
  await screen.findByText('Åse Berg')
}

beforeEach(async () => {
  device = await createDeviceWithAccount()
})

test('shows an empty state', async () => {
  await renderApp(device, '/results-queue')

  expect(await screen.findByRole('heading', { name: 'No results yet' })).toBeOnTheScreen()
})

test.each([true, false])('reveals no answer or score (isOnline: %s)', async (isOnline) => {
  device.connectivity.state.setValue(isOnline)

  await renderQueue()

  expect(screen.queryByText(/hund|pinsvin|2\/3/)).toBeNull()
  expect(screen.queryByRole('button', { name: /Share file|Mail app/ })).toBeNull()
})

test('lists a handed-over result apart from the sent ones', async () => {
  device.connectivity.state.setValue(false)
  await recordHandOver(device.database, await insertResult(device), Date.now())

  await renderApp(device, '/results-queue')

  expect(await screen.findByRole('heading', { name: 'Handed over' })).toBeOnTheScreen()
  expect(screen.queryByRole('heading', { name: 'Sent' })).toBeNull()
})

describe('a failed result', () => {
  beforeEach(async () => {
    device.resultMailer.failSends('timeout')
    await renderQueue({ finishedAt: 0 })
  })

  test('can be exported', async () => {
    await pressButton('Share file')

    expect(device.sharing.shareFile).toHaveBeenCalledTimes(1)
  })

  test('is sent on "Try now"', async () => {
    device.resultMailer.acceptSends()

    await pressButton('Try now')

    expect(await getStoredStates(device)).toEqual(['sent'])
  })
})

describe('a sent result', () => {
  beforeEach(() => renderQueue())

  test('is sent again unchanged, to the same teacher', async () => {
    await pressButton('Send again: Åse Berg')

    const [firstMessage, secondMessage] = device.resultMailer.sentMessages
    expect(secondMessage).toEqual(firstMessage)
    expect(screen.getByText('Sent again to teacher@school.example')).toBeOnTheScreen()
  })

  test.each([
    [{ password: 'new-password' }, 1],
    [{ username: 'student' }, 0],
  ])('after the account change %j has %i "Send again" buttons', async (change, buttonCount) => {
    await saveAccount(device, { ...MAIL_CREDENTIALS, ...change })

    await restartApp(device, '/results-queue')

    await screen.findByText('Åse Berg')
    expect(screen.queryAllByRole('button', { name: /Send again/ })).toHaveLength(buttonCount)
  })

  test('stays sent when sending it again fails', async () => {
    device.resultMailer.failSends('serverBusy')

    await pressButton('Send again: Åse Berg')

    expect(screen.getByText('Not sent again. Mail server busy.')).toBeOnTheScreen()
    expect(await getStoredStates(device)).toEqual(['sent'])
  })
})
