import { getRunningAttempt } from '@tallyword/database'
import { screen } from 'expo-router/testing-library'

import {
  finishEarly,
  getSentResult,
  startRun,
  submitAnswer,
} from '../../../../test/class-test-setup'
import { setFakeState } from '../../../../test/submission-setup'

test('acceptance check 10: lists appLeft and resumed in the result e-mail', async () => {
  const device = await startRun()

  await setFakeState(device.appFocus, false)
  await setFakeState(device.appFocus, true)
  await finishEarly()

  expect(device.resultMailer.sentMessages[0].body).toMatch(/\(appLeft\)\n.*\(resumed\)/)
  expect(await getSentResult(device)).toMatchObject({ deviationKinds: ['appLeft', 'resumed'] })
})

test.each([
  ['appLeft', 'appFocus'],
  ['lockOff', 'guidedMode'],
])('commits %s as it happens', async (kind, fakeName) => {
  const device = await startRun()

  await setFakeState(device[fakeName], false)

  expect(await getRunningAttempt(device.database)).toMatchObject({ deviations: [{ kind }] })
})

test('tells the student when the lock goes off', async () => {
  const device = await startRun()

  await setFakeState(device.guidedMode, false)

  expect(screen.getByText('Lock off')).toBeOnTheScreen()
  expect(screen.getByText('Your teacher will see the lock is off')).toBeOnTheScreen()
})

test('lets the test go on without the lock', async () => {
  const device = await startRun()
  await setFakeState(device.guidedMode, false)

  await submitAnswer('hund')
  await finishEarly()

  expect(await getSentResult(device)).toMatchObject({ score: 1, deviationKinds: ['lockOff'] })
})

test('logs lockOff each time the lock goes off', async () => {
  const device = await startRun()

  for (const isLocked of [false, true, false]) await setFakeState(device.guidedMode, isLocked)
  await finishEarly()

  expect(await getSentResult(device)).toMatchObject({ deviationKinds: ['lockOff', 'lockOff'] })
})
