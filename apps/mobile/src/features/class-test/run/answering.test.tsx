import { fireEvent, screen } from 'expo-router/testing-library'
import { BackHandler, Platform } from 'react-native'

import { advanceTime, fillField, pressButton } from '../../../../test'
import {
  finishEarly,
  getSentResult,
  startRun,
  submitAnswer,
} from '../../../../test/class-test-setup'

test('moves to the next item without feedback', async () => {
  await startRun()

  await submitAnswer('katt')

  expect(screen.getByRole('heading', { name: 'bear' })).toBeOnTheScreen()
  expect(screen.getByText('2/3')).toBeOnTheScreen()
  expect(screen.queryByText(/hund/)).toBeNull()
})

test('sends every answer after the last item, without a confirmation', async () => {
  const device = await startRun()

  await submitAnswer('hund')
  await submitAnswer('bjørn')
  await submitAnswer('pinsvin', 'Finish')

  expect(await getSentResult(device)).toMatchObject({
    studentName: 'Åse Berg',
    score: 2,
    givenAnswers: ['hund', 'bjørn', 'pinsvin'],
    deviations: [],
  })
})

test("records an empty answer for Don't know, whatever the field holds", async () => {
  const device = await startRun({ items: [{ prompt: 'dog', answer: 'hund' }] })

  await submitAnswer('hund', "Don't know")

  expect(await getSentResult(device)).toMatchObject({ score: 0, givenAnswers: [''] })
})

test('records a doubled submit once', async () => {
  await startRun()
  await fillField('Your answer', 'hund')

  fireEvent(screen.getByLabelText('Your answer'), 'submitEditing')
  fireEvent(screen.getByLabelText('Your answer'), 'submitEditing')
  await advanceTime(0)

  expect(screen.getByText('2/3')).toBeOnTheScreen()
})

test("marks by the teacher's rules while the student's settings ignore case", async () => {
  const device = await startRun({
    matchingOptions: { ignoreCase: false, ignoreAccents: false, trimPunctuation: true },
  })

  await submitAnswer('Hund')
  await finishEarly()

  expect(await getSentResult(device)).toMatchObject({ score: 0 })
})

test('shows how the answer starts when items share a prompt', async () => {
  await startRun({
    items: [
      { prompt: 'big', answer: 'stor' },
      { prompt: 'big', answer: 'diger' },
    ],
  })

  expect(screen.getByText(/^Starts with .s/)).toBeOnTheScreen()
})

test('hides the text menu of the answer field', async () => {
  await startRun()

  expect(screen.getByLabelText('Your answer')).toHaveProp('contextMenuHidden', true)
})

test('consumes the hardware back button on Android only', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener')

  await startRun()

  const isConsumed = addBackListener.mock.calls.some(([, listener]) => listener())
  expect(isConsumed).toBe(Platform.OS === 'android')
})

test.each([
  ['', '2 words are still unanswered and will count as wrong.'],
  ['bjø', '1 word is still unanswered and will count as wrong.'],
])('asks before finishing early with the draft %j', async (draftAnswer, expectedMessage) => {
  await startRun()
  await submitAnswer('hund')
  await fillField('Your answer', draftAnswer)

  await pressButton('Finish')

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
})

test('keeps the draft when finishing early is cancelled', async () => {
  await startRun()
  await fillField('Your answer', 'hu')

  await pressButton('Finish')
  await pressButton('Keep going')

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('hu')
})

test('counts the draft when finishing early', async () => {
  const device = await startRun()
  await fillField('Your answer', 'hund')

  await finishEarly()

  expect(await getSentResult(device)).toMatchObject({ score: 1, givenAnswers: ['hund', '', ''] })
})
