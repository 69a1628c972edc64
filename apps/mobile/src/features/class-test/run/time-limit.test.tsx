import { fireEvent, screen } from 'expo-router/testing-library'

import { advanceTime, fillField, renderApp } from '../../../../test'
import { getSentResult, startRun, submitAnswer } from '../../../../test/class-test-setup'
import { setFakeState } from '../../../../test/submission-setup'

const HOUR_MS = 3_600_000

/** Advances both clocks without running a timer, as for a suspended or terminated app. */
function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs)
}

test('shows no countdown without a time limit', async () => {
  await startRun()

  expect(screen.queryByLabelText(/^Time left/)).toBeNull()
})

test.each([0, -HOUR_MS, HOUR_MS])(
  'counts down with the clock shifted by %d ms',
  async (offsetMs) => {
    const device = await startRun({ timeLimitMin: 2 })

    device.clock.shiftWallTime(offsetMs)
    await advanceTime(55_000)

    expect(screen.getByLabelText('Time left: 1:05')).toBeOnTheScreen()
  },
)

test('at zero counts the text in the field and logs timeUp', async () => {
  const device = await startRun({ timeLimitMin: 1 })
  await submitAnswer('hund')
  await fillField('Your answer', 'bjørn')

  await advanceTime(60_000)
  await advanceTime(0)

  expect(await getSentResult(device)).toMatchObject({
    score: 2,
    givenAnswers: ['hund', 'bjørn', ''],
    deviationKinds: ['timeUp'],
    durationMs: 60_000,
  })
})

test('accepts no answer after the time ran out in the background', async () => {
  const device = await startRun({ timeLimitMin: 1 })
  await setFakeState(device.appFocus, false)
  skipTime(90_000)
  device.appFocus.state.setValue(true)

  fireEvent.changeText(screen.getByLabelText('Your answer'), 'hund')
  fireEvent(screen.getByLabelText('Your answer'), 'submitEditing')
  await advanceTime(1000)
  await advanceTime(0)

  expect(await getSentResult(device)).toMatchObject({
    givenAnswers: ['', '', ''],
    deviationKinds: ['appLeft', 'timeUp', 'resumed'],
  })
})

test.each([
  ['a relaunch', () => {}],
  ['a relaunch with the clock set back', (clock) => clock.shiftWallTime(-HOUR_MS)],
  ['a reboot', (clock) => clock.resetMonotonicTime()],
])('keeps counting across %s', async (_description, changeClock) => {
  const device = await startRun({ timeLimitMin: 2 })

  screen.unmount()
  skipTime(55_000)
  changeClock(device.clock)
  await renderApp(device)

  expect(screen.getByLabelText('Time left: 1:05')).toBeOnTheScreen()
})

test('finishes at the relaunch if the time ran out while the device was off', async () => {
  const device = await startRun({ timeLimitMin: 1 })
  await submitAnswer('hund')

  screen.unmount()
  skipTime(HOUR_MS)
  device.clock.resetMonotonicTime()
  await renderApp(device)
  await advanceTime(0)

  expect(await getSentResult(device)).toMatchObject({
    score: 1,
    deviationKinds: ['appLeft', 'timeUp', 'resumed'],
  })
})
