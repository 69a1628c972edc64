import { getWordListSummaries } from '@tallyword/database'

import { advanceTime, pressButton, renderApp, restartApp } from '../../../test'
import {
  createDeviceWithAccount,
  getStoredStates,
  insertResult,
  renderSubmission,
  setFakeState,
} from '../../../test/submission-setup'

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS
const DAY_MS = 24 * HOUR_MS

let device
let mailer

async function launchWithResult(overrides) {
  await insertResult(device, overrides)
  await renderApp(device)
}

async function toggleFakeState(fake) {
  await setFakeState(fake, false)
  await setFakeState(fake, true)
}

beforeEach(async () => {
  device = await createDeviceWithAccount()
  mailer = device.resultMailer
})

describe('retries', () => {
  beforeEach(() => mailer.failSends('serverBusy'))

  test('retries after 30 s, 2 min and then every 10 min', async () => {
    const sendTimes = []
    device.createResultMailer.mockImplementation(() => {
      sendTimes.push(Date.now())
      return mailer
    })
    await launchWithResult()

    await advanceTime(25 * MINUTE_MS)

    const delaysMs = sendTimes.slice(1).map((time, index) => time - sendTimes[index])
    expect(delaysMs).toEqual([30_000, 120_000, 600_000, 600_000])
  })

  test.each(['connectivity', 'appFocus'])('retries when %s returns', async (fakeName) => {
    await launchWithResult()
    mailer.acceptSends()

    await toggleFakeState(device[fakeName])

    expect(await getStoredStates(device)).toEqual(['sent'])
  })

  test('keeps retrying after the clock is set back', async () => {
    await launchWithResult()
    mailer.acceptSends()

    device.clock.shiftWallTime(-DAY_MS)
    await advanceTime(30_000)

    expect(await getStoredStates(device)).toEqual(['sent'])
  })

  test.each([
    [DAY_MS - MINUTE_MS, 'queued'],
    [DAY_MS, 'failed'],
  ])('after %i ms of failures the state is %s', async (elapsedMs, expectedState) => {
    await launchWithResult()

    await advanceTime(elapsedMs)

    expect(await getStoredStates(device)).toEqual([expectedState])
  })

  test('makes exactly one last try when launched more than 24 h later', async () => {
    await launchWithResult({ finishedAt: Date.now() - 2 * DAY_MS })

    await advanceTime(HOUR_MS)

    expect(mailer.send).toHaveBeenCalledTimes(1)
  })
})

test('sends one e-mail when triggers overlap', async () => {
  const acceptPendingSend = mailer.hangSends()
  await renderSubmission(device)
  await toggleFakeState(device.connectivity)
  await toggleFakeState(device.appFocus)
  await advanceTime(MINUTE_MS)

  acceptPendingSend()
  await advanceTime(HOUR_MS)

  expect(mailer.sentMessages).toHaveLength(1)
})

test('sends the results of a shared tablet oldest first', async () => {
  await insertResult(device, { studentName: 'Åse' })

  await launchWithResult({ studentName: 'Ola' })

  expect(mailer.sentMessages.map(({ subject }) => subject)).toEqual([
    'Result K7QM2XPD Åse',
    'Result K7QM2XPD Ola',
  ])
})

describe('a refused login', () => {
  beforeEach(async () => {
    mailer.failSends('loginRefused')
    await insertResult(device)
    await launchWithResult()
  })

  test('is tried once, whatever the triggers and the number of results', async () => {
    await toggleFakeState(device.connectivity)
    await restartApp(device)
    await advanceTime(HOUR_MS)

    expect(mailer.send).toHaveBeenCalledTimes(1)
  })

  test('stops pausing the queue when the account is saved again', async () => {
    mailer.acceptSends()
    await restartApp(device, '/sending-account')

    await pressButton('Change account')
    await pressButton('Save')

    expect(await getStoredStates(device)).toEqual(['sent', 'sent'])
  })
})

test.each([
  ['queued', () => mailer.failSends('connectionLost')],
  ['being sent', () => mailer.hangSends()],
  ['sent', () => mailer.acceptSends()],
])(
  'a restart while the result is %s leaves one e-mail and one list',
  async (_step, setUpMailer) => {
    setUpMailer()
    await renderSubmission(device)
    mailer.acceptSends()

    await restartApp(device)

    expect(mailer.sentMessages).toHaveLength(1)
    expect(await getWordListSummaries(device.database)).toHaveLength(1)
  },
)

test('sends at launch a result whose Submission screen never opened', async () => {
  await launchWithResult()

  expect(await getStoredStates(device)).toEqual(['sent'])
})

describe('storage failures', () => {
  test('sends once when the state "sent" cannot be written', async () => {
    device.database.driver.failWrites(/next_retry_at/)
    await launchWithResult()

    await toggleFakeState(device.appFocus)
    await advanceTime(HOUR_MS)

    expect(mailer.sentMessages).toHaveLength(1)
  })

  test('writes the state "sent" once storage works again', async () => {
    device.database.driver.failWrites(/next_retry_at/)
    await launchWithResult()

    device.database.driver.restoreWrites()
    await toggleFakeState(device.appFocus)

    expect(await getStoredStates(device)).toEqual(['sent'])
  })

  test.each([
    ['the state "queued"', 'serverBusy', /next_retry_at/],
    ['a refused login', 'loginRefused', /refused_logins/],
  ])('retries on schedule when %s cannot be written', async (_record, errorCode, sqlPattern) => {
    mailer.failSends(errorCode)
    device.database.driver.failWrites(sqlPattern)
    await launchWithResult()

    await advanceTime(MINUTE_MS)

    expect(mailer.send).toHaveBeenCalledTimes(2)
  })

  test.each([
    ['secure storage', () => jest.spyOn(device.secureStorage, 'getItem')],
    ['the database', () => jest.spyOn(device.database.driver, 'getAll')],
  ])('keeps retrying after %s could not be read', async (_storage, spyOnRead) => {
    mailer.failSends('serverBusy')
    await launchWithResult()
    mailer.acceptSends()
    const read = spyOnRead().mockRejectedValue(new Error('I/O error'))
    await advanceTime(MINUTE_MS)

    read.mockRestore()
    await advanceTime(2 * MINUTE_MS)

    expect(await getStoredStates(device)).toEqual(['sent'])
  })
})
