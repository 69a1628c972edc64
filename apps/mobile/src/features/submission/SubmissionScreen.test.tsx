import { verifyResultEmail } from '@tallyword/core'
import { getWordListSummaries } from '@tallyword/database'
import { screen } from 'expo-router/testing-library'

import { advanceTime, pressButton, renderApp } from '../../../test'
import {
  createDeviceWithAccount,
  getStoredStates,
  renderSubmission,
} from '../../../test/submission-setup'

let device

beforeEach(async () => {
  device = await createDeviceWithAccount()
  device.guidedMode.state.setValue(true)
})

test('sends the result to the teacher', async () => {
  await renderSubmission(device)

  expect(await screen.findByRole('heading', { name: 'Sent to your teacher' })).toBeOnTheScreen()
  const { sentMessages } = device.resultMailer
  expect(sentMessages).toMatchObject([
    { to: 'teacher@school.example', subject: 'Result K7QM2XPD Åse Berg' },
  ])
  expect((await verifyResultEmail(sentMessages[0], device.digestSha256)).status).toBe('verified')
})

test('tells the student to end the lock only after the first send', async () => {
  const acceptPendingSend = device.resultMailer.hangSends()
  await renderSubmission(device)
  expect(await screen.findByText('Keep the lock on')).toBeOnTheScreen()

  acceptPendingSend()

  expect(await screen.findByText('You can end the lock')).toBeOnTheScreen()
})

test.each([
  ['serverBusy', 'Queued, will try again', 'Mail server busy'],
  ['connectionFailed', 'Queued, will try again', 'Mail server not reachable'],
  ['tlsFailed', 'Queued, will try again', 'No secure connection'],
  ['loginRefused', 'Send it yourself', 'Password refused'],
  ['recipientRefused', 'Send it yourself', 'Receiving address refused'],
])('shows the cause of the error %s', async (errorCode, headline, cause) => {
  device.resultMailer.failSends(errorCode)

  await renderSubmission(device)

  expect(await screen.findByRole('heading', { name: headline })).toBeOnTheScreen()
  expect(screen.getByText(cause)).toBeOnTheScreen()
})

test.each([
  [2500, 'Next try in 28 seconds'],
  [31_000, 'Next try in 2 minutes'],
])('after %i ms shows "%s"', async (elapsedMs, expectedText) => {
  device.connectivity.state.setValue(false)
  await renderSubmission(device)

  await advanceTime(elapsedMs)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('sends at once on "Try now"', async () => {
  device.resultMailer.failSends('serverBusy')
  await renderSubmission(device)
  device.resultMailer.acceptSends()

  await pressButton('Try now')

  expect(await getStoredStates(device)).toEqual(['sent'])
})

test('says so when "Try now" fails', async () => {
  device.connectivity.state.setValue(false)
  await renderSubmission(device)

  await pressButton('Try now')

  expect(screen.getByText('Still not sent. No connection.')).toBeOnTheScreen()
})

test('can be left while the send hangs', async () => {
  device.resultMailer.hangSends()
  await renderSubmission(device)

  await pressButton('Done')

  expect(screen).toHavePathname('/')
})

test('offers no drill after a perfect score', async () => {
  await renderSubmission(device, { givenAnswers: ['hund', 'bjørn', 'pinnsvin'] })

  await screen.findByText('Sent to your teacher')
  expect(screen.queryByRole('button', { name: /Practise mistakes/ })).toBeNull()
})

test('shows the not-found screen for an unknown attemptId', async () => {
  await renderApp(device, '/submission/unknown')

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen()
})

describe('Next student', () => {
  test('keeps the mistake list if the confirmation is cancelled', async () => {
    await renderSubmission(device)

    await pressButton('Next student')
    await pressButton('Cancel')

    expect(await getWordListSummaries(device.database)).toHaveLength(1)
  })

  test('removes the mistake list but not the unsent result', async () => {
    device.connectivity.state.setValue(false)
    await renderSubmission(device)

    await pressButton('Next student')
    await pressButton('Remove')

    expect(await getWordListSummaries(device.database)).toEqual([])
    expect(await getStoredStates(device)).toEqual(['queued'])
  })

  test('stays on Submission if the mistake list cannot be removed', async () => {
    await renderSubmission(device)
    device.database.driver.failWrites(/word_lists/)

    await pressButton('Next student')
    await pressButton('Remove')

    expect(screen.getByText('Could not save')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Practise mistakes (1)' })).toBeOnTheScreen()
  })
})

test('asks the student to keep the app open while the result waits for a retry', async () => {
  device.connectivity.state.setValue(false)

  await renderSubmission(device)

  expect(screen.getByText('Keep Tallyword open until they are sent')).toBeOnTheScreen()
})
