import { decodeClassTest } from '@tallyword/core'
import { seedWordList } from '@tallyword/database/testing'
import { fireEvent, screen } from 'expo-router/testing-library'

import {
  advanceTime,
  createTestDevice,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../../test'

async function openFilledForm(listOverrides = [{}]) {
  const device = await createTestDevice()
  for (const overrides of listOverrides) await seedWordList(device.database, overrides)
  await renderApp(device, '/teacher')
  await fillField('Test name', 'Week 12: Animals')
  await fillField('Send results to', ' teacher@school.example ')
  return device
}

/** Presses "Create class test" and returns the test that a student would receive. */
async function createAndDecodeTest({ sharing, digestSha256 }) {
  await pressButton('Create class test')
  const [file] = sharing.shareFile.mock.lastCall
  return (await decodeClassTest(file.text, digestSha256)).classTest
}

async function toggleIgnoreCase() {
  await pressButton(/^Marking/)
  await pressControl('switch', /^Ignore case/)
  await pressButton('Done')
}

describe('creating a test', () => {
  test('encodes the list with the default options', async () => {
    const device = await openFilledForm([{ items: [{ prompt: 'bear', answer: 'bjørn' }] }])

    expect(await createAndDecodeTest(device)).toMatchObject({
      name: 'Week 12: Animals',
      teacherEmail: 'teacher@school.example',
      timeLimitMin: null,
      shuffle: true,
      promptLang: 'en',
      answerLang: 'no',
      items: [{ prompt: 'bear', answer: 'bjørn' }],
    })
  })

  test('shares one .twtest file after a double press', async () => {
    const { sharing } = await openFilledForm()

    fireEvent.press(screen.getByRole('button', { name: 'Create class test' }))
    fireEvent.press(screen.getByRole('button', { name: 'Create class test' }))
    await advanceTime(1000)

    expect(sharing.shareFile.mock.calls).toMatchObject([[{ fileName: 'Week 12 Animals.twtest' }]])
  })

  test('lists the new test', async () => {
    const { testCode } = await createAndDecodeTest(await openFilledForm())

    const name = new RegExp(`^Week 12: Animals, ${testCode} · 3 words`)
    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  })

  test('clears the name for the next test', async () => {
    await createAndDecodeTest(await openFilledForm())

    expect(screen.getByLabelText('Test name')).toHaveDisplayValue('')
  })

  test('remembers the results address after a restart', async () => {
    const device = await openFilledForm()
    await pressButton('Create class test')

    await restartApp(device, '/teacher')

    expect(await screen.findByLabelText('Send results to')).toHaveDisplayValue(
      'teacher@school.example',
    )
  })

  test('keeps the form and shares nothing when the write fails', async () => {
    const { database, sharing } = await openFilledForm()
    database.driver.failWrites()

    await pressButton('Create class test')

    expect(screen.getByText('Could not save')).toBeOnTheScreen()
    expect(screen.getByLabelText('Test name')).toHaveDisplayValue('Week 12: Animals')
    expect(sharing.shareFile).not.toHaveBeenCalled()
  })

  test('keeps the test when the share sheet fails to open', async () => {
    const { sharing } = await openFilledForm()
    sharing.shareFile.mockRejectedValue(new Error('No space left on device'))

    await pressButton('Create class test')

    expect(screen.getByText('Could not open the share sheet')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^Week 12: Animals/ })).toBeOnTheScreen()
  })

  test.each([
    ['Test name', ' ', 'Give the test a name.'],
    ['Test name', 'a'.repeat(61), 'Too long. Use 60 characters or fewer.'],
    ['Send results to', '', 'Enter the address that should get the results.'],
    ['Send results to', 'teacher@school', /^Enter one e-mail address/],
    ['Send results to', 'a@school.example, b@school.example', /^Enter one e-mail address/],
  ])('rejects %s "%s"', async (label, text, expectedMessage) => {
    const { sharing } = await openFilledForm()

    await fillField(label, text)
    await pressButton('Create class test')

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen()
    expect(sharing.shareFile).not.toHaveBeenCalled()
  })
})

describe('options', () => {
  test.each([1, 120])('encodes a time limit of %i minutes', async (minuteCount) => {
    const device = await openFilledForm()

    await pressControl('switch', /^Time limit/)
    await fillField('Minutes', String(minuteCount))

    expect((await createAndDecodeTest(device)).timeLimitMin).toBe(minuteCount)
  })

  test.each(['', '0', '121', '1.5', 'ten'])('rejects a time limit of "%s"', async (text) => {
    await openFilledForm()

    await pressControl('switch', /^Time limit/)
    await fillField('Minutes', text)
    await pressButton('Create class test')

    expect(screen.getByRole('alert', { name: /1 to 120/ })).toBeOnTheScreen()
  })

  test('ignores invalid minutes once the time limit is off', async () => {
    const device = await openFilledForm()

    await pressControl('switch', /^Time limit/)
    await fillField('Minutes', '500')
    await pressControl('switch', /^Time limit/)

    expect((await createAndDecodeTest(device)).timeLimitMin).toBeNull()
  })

  test('turns shuffling off', async () => {
    const device = await openFilledForm()

    await pressControl('switch', /^Shuffle words/)

    expect((await createAndDecodeTest(device)).shuffle).toBe(false)
  })

  test('follows a change to the matching options in Settings', async () => {
    const device = await openFilledForm()

    await pressControl('tab', 'Settings')
    await pressControl('switch', /^Ignore accents/)
    await pressControl('tab', 'Teacher')

    expect((await createAndDecodeTest(device)).matchingOptions.ignoreAccents).toBe(true)
  })

  test('encodes the marking chosen for the test', async () => {
    const device = await openFilledForm()

    await toggleIgnoreCase()

    expect((await createAndDecodeTest(device)).matchingOptions.ignoreCase).toBe(false)
  })

  test('restores the marking from Settings for the next test', async () => {
    await openFilledForm()

    await toggleIgnoreCase()
    await pressButton('Create class test')

    expect(screen.getByText('Ignores case and punctuation')).toBeOnTheScreen()
  })
})

describe('the list', () => {
  test('uses the chosen list', async () => {
    const items = [{ prompt: 'cheese', answer: 'Käse' }]
    const device = await openFilledForm([{}, { title: 'Food', answerLang: 'de', items }])

    await pressButton(/^List to test: Animals/)
    await pressControl('radio', /^Food/)

    expect(await createAndDecodeTest(device)).toMatchObject({ answerLang: 'de', items })
  })

  test('disables a list with no items', async () => {
    await openFilledForm([{ title: 'Food', items: [] }, {}])

    await pressButton(/^List to test: Animals/)

    expect(screen.getByRole('radio', { name: /^Food/ })).toBeDisabled()
  })

  test('points out an answer with several parts', async () => {
    const items = [
      { prompt: 'stor', answer: 'big, large' },
      { prompt: 'hund', answer: 'dog' },
    ]
    await openFilledForm([{ items }])

    expect(screen.getByText('1 answer must be typed in full')).toBeOnTheScreen()
    expect(screen.getByText('“big, large”')).toBeOnTheScreen()
  })

  test('shows no notice when every answer has one part', async () => {
    await openFilledForm()

    expect(screen.queryByText(/typed in full/)).not.toBeOnTheScreen()
  })
})
