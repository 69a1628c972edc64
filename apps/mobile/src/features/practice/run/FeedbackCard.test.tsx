import { notificationAsync } from 'expo-haptics'
import { screen } from 'expo-router/testing-library'
import { AccessibilityInfo } from 'react-native'

import { pressButton } from '../../../../test'
import { openRun, submitAnswer } from '../../../../test/practice-actions'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}))

function openPractice(owedCount = 0) {
  return openRun('Practise', [{ prompt: 'café', answer: 'kafé', owedCount }])
}

test.each([
  ['kaffe', 'Not quite. The answer is'],
  ['kafe', 'Only the accents differ'],
])('the answer "%s" gets the title "%s"', async (answer, expectedTitle) => {
  await openPractice()

  await submitAnswer(answer)

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
})

test('"Don\'t know" shows the expected answer', async () => {
  await openPractice()

  await pressButton("Don't know")

  expect(screen.getByText('kafé')).toBeOnTheScreen()
})

test('an extra letter is struck through', async () => {
  await openPractice()

  await submitAnswer('kaféx')

  expect(screen.getByText('x')).toHaveStyle({ textDecorationLine: 'line-through' })
})

test.each([
  [5, '4 more and it leaves the mistake list'],
  [1, 'It has left the mistake list'],
])('a correct answer with %i owed says "%s"', async (owedCount, expectedNote) => {
  await openPractice(owedCount)

  await submitAnswer('kafé')

  expect(screen.getByText(expectedNote)).toBeOnTheScreen()
})

test.each([
  ['kafé', 'Correct: kafé'],
  ['te', 'Not quite. The answer is: kafé. You wrote te'],
])('the answer "%s" is announced as "%s"', async (answer, expectedAnnouncement) => {
  await openPractice()

  await submitAnswer(answer)

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedAnnouncement)
})

test.each([
  ['kafé', 'success'],
  ['te', 'error'],
])('the answer "%s" plays the %s haptic', async (answer, expectedHaptic) => {
  await openPractice()

  await submitAnswer(answer)

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedHaptic)
})
