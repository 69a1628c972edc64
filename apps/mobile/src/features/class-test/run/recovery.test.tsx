import { getRunningAttempt, getWordListSummaries } from '@tallyword/database'
import { insertRunningAttempt } from '@tallyword/database/testing'
import { screen } from 'expo-router/testing-library'

import {
  advanceTime,
  createTestDevice,
  fillField,
  pressButton,
  renderApp,
  restartApp,
} from '../../../../test'
import {
  finishEarly,
  getSentResult,
  startRun,
  submitAnswer,
} from '../../../../test/class-test-setup'
import { setFakeState } from '../../../../test/submission-setup'

const FINISH_WRITES = [/outcome_json/, /INTO word_lists/, /INTO items/, /SET mistake_list_id/]

describe('after a relaunch', () => {
  test('continues in the stored item order', async () => {
    const device = await createTestDevice()
    await insertRunningAttempt(device.database, { itemOrder: [1, 2, 0], givenAnswers: ['bjørn'] })

    await renderApp(device)

    expect(screen.getByRole('heading', { name: 'hedgehog' })).toBeOnTheScreen()
  })

  test('restores the draft of the last checkpoint', async () => {
    const device = await startRun()
    await fillField('Your answer', 'hu')
    await advanceTime(2000)

    await restartApp(device)

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('hu')
  })

  test('sends the answers from before and after it', async () => {
    const device = await startRun()
    await submitAnswer('hund')

    await restartApp(device)
    await submitAnswer('bjørn')
    await submitAnswer('pinnsvin', 'Finish')

    expect(await getSentResult(device)).toMatchObject({ score: 3, attemptNumber: 1 })
  })

  test.each([
    [true, ['appLeft', 'resumed']],
    [false, ['appLeft', 'resumed', 'lockOff']],
  ])('with isLocked %s logs %j', async (isLocked, deviationKinds) => {
    const device = await startRun()

    screen.unmount()
    device.guidedMode.state.setValue(isLocked)
    await renderApp(device)
    await finishEarly()

    expect(await getSentResult(device)).toMatchObject({ deviationKinds })
  })
})

describe('when a write fails', () => {
  test('keeps the item and the typed answer', async () => {
    const device = await startRun()
    device.database.driver.failWrites()

    await submitAnswer('hund')

    expect(screen.getByText('Could not save')).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: 'dog' })).toBeOnTheScreen()
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('hund')
  })

  test('records a retried answer once', async () => {
    const device = await startRun()
    device.database.driver.failWrites()
    await submitAnswer('hund')
    device.database.driver.restoreWrites()

    await pressButton('Next')
    await finishEarly()

    expect(await getSentResult(device)).toMatchObject({ givenAnswers: ['hund', '', ''] })
  })

  test('warns after a failed checkpoint', async () => {
    const device = await startRun()
    device.database.driver.failWrites()

    await advanceTime(2000)

    expect(screen.getByText('Not saved')).toBeOnTheScreen()
  })

  test('stores a deviation at the next checkpoint', async () => {
    const device = await startRun()
    device.database.driver.failWrites()
    await setFakeState(device.guidedMode, false)
    device.database.driver.restoreWrites()

    await advanceTime(2000)

    expect(await getRunningAttempt(device.database)).toMatchObject({
      deviations: [{ kind: 'lockOff' }],
    })
  })

  describe.each([
    ['Try again', () => pressButton('Try again')],
    ['a relaunch', (device) => restartApp(device).then(() => advanceTime(0))],
  ])('%s', (_description, retryFinish) => {
    test.each(FINISH_WRITES)(
      'gives one result and one list after %p failed',
      async (sqlPattern) => {
        const device = await startRun({ items: [{ prompt: 'dog', answer: 'hund' }] })
        device.database.driver.failWrites(sqlPattern)
        await submitAnswer('katt', 'Finish')
        await screen.findByRole('heading', { name: 'Could not save' })
        device.database.driver.restoreWrites()

        await retryFinish(device)

        expect(await getSentResult(device)).toMatchObject({ givenAnswers: ['katt'] })
        expect(await getWordListSummaries(device.database)).toHaveLength(1)
      },
    )
  })
})
