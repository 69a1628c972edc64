import { fillField } from '../../../test'
import { openRun } from '../../../test/practice-actions'
import { PromptCard } from '../../components/answering/PromptCard'

jest.mock('../../components/answering/PromptCard', () => ({ PromptCard: jest.fn(() => null) }))

test('a keystroke does not render the prompt card again', async () => {
  await openRun('Practise', [{ prompt: 'dog', answer: 'hund' }])
  const renderCount = PromptCard.mock.calls.length

  await fillField('Your answer', 'h')

  expect(renderCount).toBeGreaterThan(0)
  expect(PromptCard).toHaveBeenCalledTimes(renderCount)
})
