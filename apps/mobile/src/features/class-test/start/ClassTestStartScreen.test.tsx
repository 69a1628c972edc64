import { screen } from 'expo-router/testing-library'

import { createTestDevice, fillField, pressButton, renderApp } from '../../../../test'
import {
  prepareToStart,
  receiveClassTest,
  renderStartScreen,
  START_PATH,
} from '../../../../test/class-test-setup'
import { setFakeState } from '../../../../test/submission-setup'

async function renderWithoutAccount(guidedModeOverrides = {}) {
  const device = await createTestDevice()
  Object.assign(device.guidedMode, guidedModeOverrides)
  await receiveClassTest(device)
  await renderApp(device, START_PATH)
}

const getStartButton = () => screen.getByRole('button', { name: 'Start' })

test('shows the name, size, time limit and recipient of the test', async () => {
  await renderStartScreen({ timeLimitMin: 15 })

  expect(screen.getByRole('heading', { name: 'Week 12: Animals' })).toBeOnTheScreen()
  expect(screen.getByText('3 words')).toBeOnTheScreen()
  expect(screen.getByLabelText('Time limit: 15 minutes')).toBeOnTheScreen()
  expect(screen.getByText('Your answers go to teacher@school.example')).toBeOnTheScreen()
})

test('acceptance check 9: disables Start and shows instructions without the lock', async () => {
  await renderStartScreen()

  await fillField('Your name', 'Åse Berg')

  expect(getStartButton()).toBeDisabled()
  expect(screen.getByText('Lock the device to start')).toBeOnTheScreen()
  expect(screen.getByText(/^(Triple-click|Tap Lock now)/)).toBeOnTheScreen()
})

test('enables Start when the lock turns on', async () => {
  const device = await renderStartScreen()

  await setFakeState(device.guidedMode, true)

  expect(getStartButton()).toBeEnabled()
})

test('keeps Start disabled when the lock state cannot be read', async () => {
  await renderWithoutAccount({ isActive: () => Promise.reject(new Error('Module unavailable')) })

  expect(getStartButton()).toBeDisabled()
})

test('requests screen pinning with Lock now', async () => {
  await renderWithoutAccount({ lockKind: 'screenPinning' })

  await pressButton('Lock now')

  expect(screen.getByText('App pinning is on')).toBeOnTheScreen()
})

test.each([
  ['guidedAccess', 'Set up Guided Access'],
  ['screenPinning', 'Set up app pinning'],
])('explains how to enable %s the first time', async (lockKind, expectedHeading) => {
  await renderWithoutAccount({ lockKind })

  await pressButton('Nothing happens?')

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen()
})

test('does not start if the lock ended without an event', async () => {
  const device = await renderStartScreen()
  await prepareToStart(device)
  device.guidedMode.isActive = async () => false

  await pressButton('Start')

  expect(screen).toHavePathname(START_PATH)
  expect(screen.getByText('The lock is off. Turn it on again to start.')).toBeOnTheScreen()
})

test.each([
  ['an empty name', ' ', /^Enter your name/],
  ['a name of 61 characters', 'a'.repeat(61), 'Too long. Use 60 characters or fewer.'],
])('rejects %s', async (_description, studentName, expectedMessage) => {
  await prepareToStart(await renderStartScreen())
  await fillField('Your name', studentName)

  await pressButton('Start')

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
})

test.each([/INSERT INTO class_attempts/, /UPDATE class_tests/])(
  'keeps the name when the write %p fails',
  async (sqlPattern) => {
    const device = await renderStartScreen()
    await prepareToStart(device)
    device.database.driver.failWrites(sqlPattern)

    await pressButton('Start')

    expect(screen.getByText('Could not save')).toBeOnTheScreen()
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Åse Berg')
  },
)

test('says so when the device has no sending account', async () => {
  await renderWithoutAccount()

  expect(screen.getByText(/no sending account/)).toBeOnTheScreen()
})

test('does not mention the sending account when the device has one', async () => {
  await renderStartScreen()

  expect(screen.queryByText(/sending account/)).toBeNull()
})
