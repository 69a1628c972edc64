import { verifyResultEmail } from '@tallyword/core'
import { screen } from 'expo-router/testing-library'

import { createTestDevice, pressButton } from '../../../test'
import { getStoredStates, renderSubmission, setFakeState } from '../../../test/submission-setup'

let device

beforeEach(async () => {
  device = await createTestDevice()
})

test('offers no other app under the lock', async () => {
  device.guidedMode.state.setValue(true)

  await renderSubmission(device)

  expect(await screen.findByRole('button', { name: 'End the lock to send it' })).toBeDisabled()
})

test('offers other apps once the lock is ended', async () => {
  device.guidedMode.state.setValue(true)
  await renderSubmission(device)

  await setFakeState(device.guidedMode, false)

  expect(screen.getByRole('button', { name: 'Mail app' })).toBeEnabled()
  expect(screen.getByRole('button', { name: 'Share file' })).toBeEnabled()
})

test('opens the mail app with a draft that verifies', async () => {
  await renderSubmission(device)

  await pressButton('Mail app')

  const [draft] = device.mailComposer.composeMail.mock.lastCall
  expect(draft).toMatchObject({ to: 'teacher@school.example', subject: 'Result K7QM2XPD Åse Berg' })
  expect((await verifyResultEmail(draft, device.digestSha256)).status).toBe('verified')
})

test('shares a file that verifies', async () => {
  await renderSubmission(device)

  await pressButton('Share file')

  const [{ fileName, text }] = device.sharing.shareFile.mock.lastCall
  expect(fileName).toBe('Result K7QM2XPD Åse Berg.txt')
  expect((await verifyResultEmail({ body: text }, device.digestSha256)).status).toBe('verified')
})

test('offers only the share sheet on a device without a mail app', async () => {
  device.mailComposer.isAvailable.mockResolvedValue(false)

  await renderSubmission(device)

  expect(await screen.findByRole('button', { name: 'Share file' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Mail app' })).toBeNull()
})

test('says so when the mail app does not open', async () => {
  device.mailComposer.composeMail.mockRejectedValue(new Error('No account'))
  await renderSubmission(device)

  await pressButton('Mail app')

  expect(screen.getByText('Could not open the mail app. Share the file instead.')).toBeOnTheScreen()
})

test.each([
  ['I sent it', 'Result handed over'],
  ['Not yet', 'Send it yourself'],
])('never claims "sent" after the answer "%s"', async (answer, headline) => {
  await renderSubmission(device)

  await pressButton('Share file')
  await pressButton(answer)

  expect(screen.getByRole('heading', { name: headline })).toBeOnTheScreen()
  expect(await getStoredStates(device)).toEqual(['queued'])
})

test('says so when the hand-over cannot be recorded', async () => {
  await renderSubmission(device)
  device.database.driver.failWrites(/handed_over_at/)

  await pressButton('Share file')
  await pressButton('I sent it')

  expect(screen.getByText('Could not save')).toBeOnTheScreen()
})
