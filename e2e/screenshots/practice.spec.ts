import {
  openApp,
  openAppWithSampleData,
  openList,
  pressButton,
  pressPanelTool,
} from '../support/app'
import { answerQuestions, createList, getPrompt, submitAnswer } from '../support/practice'
import { test } from '../support/test'
import { captureScreen } from './capture-screen'

function captureQuestion(page, name) {
  return captureScreen(page, name, { hasKeyboard: true })
}

async function startPractice(page, answersByPrompt) {
  await openApp(page)
  await createList(page, 'Animals', answersByPrompt)
  await pressButton(page, 'Practise')
  await getPrompt(page)
}

test('practise and drill one word', async ({ page }) => {
  await startPractice(page, { hedgehog: 'pinnsvin' })
  await captureQuestion(page, 'practice-question')
  await page.keyboard.insertText('pinsv')
  await captureQuestion(page, 'practice-typing')
  await submitAnswer(page, 'ine')
  await captureQuestion(page, 'practice-wrong')
  await pressButton(page, 'Continue')
  await pressButton(page, 'Practise mistakes')
  await answerQuestions(page, 3, () => 'ekorn')
  await captureQuestion(page, 'drill-question')
  await pressButton(page, "Don't know")
  await captureQuestion(page, 'drill-dont-know')
  await pressButton(page, 'Continue')
  await submitAnswer(page, 'pinnsvin')
  await captureQuestion(page, 'drill-correct')
  await pressButton(page, 'Close')
  await captureScreen(page, 'drill-stopped')
  await pressButton(page, 'Practise mistakes')
  await answerQuestions(page, 3, () => 'pinnsvin')
  await submitAnswer(page, 'pinnsvin')
  await captureQuestion(page, 'drill-cleared')
  await pressButton(page, 'Continue')
  await captureScreen(page, 'drill-all-learnt')
})

test('perfect run', async ({ page }) => {
  await startPractice(page, { squirrel: 'ekorn' })
  await submitAnswer(page, 'ekorn')
  await captureQuestion(page, 'practice-correct')
  await pressButton(page, 'Continue')
  await captureScreen(page, 'practice-summary-perfect')
})

test('summary', async ({ page }) => {
  const knownAnswers = { dog: 'hund', cat: 'katt', fox: 'rev', bear: 'bjørn' }
  await startPractice(page, { ...knownAnswers, squirrel: 'ekorn', butterfly: 'sommerfugl' })
  await answerQuestions(page, 6, (prompt) => knownAnswers[prompt] ?? 'elg')
  await captureScreen(page, 'practice-summary')
})

test('accents and a failed write', async ({ page }) => {
  await startPractice(page, {
    'Shall we meet at the café tomorrow?': 'Skal vi møtes på kafé i morgen?',
  })
  await pressPanelTool(page, 'full')
  await page.getByRole('textbox').fill('skal vi møtes på kafe i morgen')
  await pressButton(page, 'Submit')
  await captureQuestion(page, 'practice-save-error')
  await pressPanelTool(page, 'working')
  await pressButton(page, 'Submit')
  await captureQuestion(page, 'practice-accents')
})

test('shared prompt', async ({ page }) => {
  await openApp(page)
  await createList(page, 'Sizes', { big: 'stor', large: 'stor' })
  await pressButton(page, 'Reverse direction')
  await pressButton(page, 'Practise')
  await page.getByText('Reversed').waitFor({ state: 'hidden' })
  await captureQuestion(page, 'practice-hint')
})

test('long text', async ({ page }) => {
  await openAppWithSampleData(page, 'Edge cases')
  await openList(page, 'definitions for the exam')
  await pressButton(page, 'Practise mistakes (1)')
  await captureQuestion(page, 'drill-long-prompt')
  await submitAnswer(
    page,
    'Bioavailability is one hundred percent for an intravenous dose, and is measured for other routes by comparing the areas under the curves',
  )
  await captureQuestion(page, 'drill-long-answer')
  await pressButton(page, 'Close')
  await captureScreen(page, 'drill-long-summary')
})

test('Arabic and Japanese', async ({ page }) => {
  await openAppWithSampleData(page, 'Edge cases')
  await openList(page, 'كلمات يومية')
  await pressButton(page, 'Practise mistakes (1)')
  await submitAnswer(page, '日本')
  await captureQuestion(page, 'drill-scripts')
})

test('nothing to ask', async ({ page }) => {
  await openAppWithSampleData(page, 'Edge cases')
  await openList(page, 'Next week')
  await page.goto(`${page.url()}/practice`)
  await page.getByText('No words to practise').waitFor()
  await captureScreen(page, 'practice-empty')
})

test('2,000 words, stopped early', async ({ page }) => {
  await openAppWithSampleData(page, '2,000 words')
  await openList(page, 'Numbers')
  await pressButton(page, 'Practise')
  await answerQuestions(page, 8, (prompt) => prompt.replace('number', 'nummer'))
  await answerQuestions(page, 2, () => 'nummer')
  await pressButton(page, 'Close')
  await captureScreen(page, 'practice-stopped')
})
