import { verifyResultEmail } from '@tallyword/core'
import { buildClassTest, digestSha256 } from '@tallyword/core/testing'
import { saveClassTest } from '@tallyword/database'

import { renderApp } from './render-app'
import { createDeviceWithAccount, setFakeState } from './submission-setup'
import { fillField, pressButton } from './user-actions'

export const START_PATH = `/class-test/${buildClassTest().id}`

export function receiveClassTest(device, overrides = {}) {
  const classTest = buildClassTest(overrides)
  return saveClassTest(device.database, { classTest, origin: 'received', now: 1000 })
}

/** Opens Class test start for `buildClassTest(overrides)`, on a device with a sending account. */
export async function renderStartScreen(overrides = {}) {
  const device = await createDeviceWithAccount()
  await receiveClassTest(device, overrides)
  await renderApp(device, START_PATH)
  return device
}

export async function prepareToStart(device) {
  await fillField('Your name', 'Åse Berg')
  await setFakeState(device.guidedMode, true)
}

/** Starts the test, which by default asks dog, bear and hedgehog in that order. */
export async function startRun(overrides = {}) {
  const device = await renderStartScreen(overrides)
  await prepareToStart(device)
  await pressButton('Start')
  return device
}

export async function submitAnswer(answer, buttonName = 'Next') {
  await fillField('Your answer', answer)
  await pressButton(buttonName)
}

export async function finishEarly() {
  await pressButton('Finish')
  await pressButton('Finish now')
}

/** Returns the result in the only e-mail that `device` has sent, which must verify. */
export async function getSentResult(device) {
  const { sentMessages } = device.resultMailer
  expect(sentMessages).toHaveLength(1)
  const { status, result } = await verifyResultEmail(sentMessages[0], digestSha256)
  expect(status).toBe('verified')
  return {
    ...result,
    givenAnswers: result.answers.map((answer) => answer.givenAnswer),
    deviationKinds: result.deviations.map((deviation) => deviation.kind),
  }
}
