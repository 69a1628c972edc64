import { screen } from 'expo-router/testing-library'

import { fillField, pressButton } from '../../../test'
import { getSentResult, START_PATH, startRun, submitAnswer } from '../../../test/class-test-setup'
import { getStoredStates, setFakeState } from '../../../test/submission-setup'

async function answerTest([first, second, third]) {
  await submitAnswer(first)
  await submitAnswer(second)
  await submitAnswer(third, 'Finish')
}

test('queues a result finished offline and sends it when the network returns', async () => {
  const device = await startRun()
  await setFakeState(device.connectivity, false)

  await answerTest(['hund', 'bjørn', 'pinsvin'])
  expect(await screen.findByText('Queued, will send when online')).toBeOnTheScreen()
  expect(await getStoredStates(device)).toEqual(['queued'])

  await setFakeState(device.connectivity, true)
  expect(await screen.findByText('Sent to your teacher')).toBeOnTheScreen()
  expect(await getStoredStates(device)).toEqual(['sent'])
  expect(await getSentResult(device)).toMatchObject({ studentName: 'Åse Berg', score: 2 })
})

test('drills exactly the two wrong items after submission', async () => {
  const remainingAnswers = new Map([
    ['dog', 'hund'],
    ['hedgehog', 'pinnsvin'],
  ])
  await startRun()
  await answerTest(['katt', 'bjørn', 'pinsvin'])

  await pressButton('Practise mistakes (2)')

  while (remainingAnswers.size > 0) {
    const [prompt] = (await screen.findByText(/^(dog|bear|hedgehog)$/)).children
    expect([...remainingAnswers.keys()]).toContain(prompt)
    await fillField('Your answer', remainingAnswers.get(prompt))
    await pressButton('Submit')
    await pressButton('Continue')
    remainingAnswers.delete(prompt)
  }
  expect(await screen.findByText('All learnt')).toBeOnTheScreen()
})

test.each([
  ['after a confirmation', 'pinsvin', ['Next student', 'Remove']],
  ['at once after a perfect score', 'pinnsvin', ['Next student']],
])('"Next student" opens the test with an empty name %s', async (_when, lastAnswer, buttons) => {
  await startRun()
  await answerTest(['hund', 'bjørn', lastAnswer])

  for (const buttonName of buttons) await pressButton(buttonName)

  expect(screen).toHavePathname(START_PATH)
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('')
})
