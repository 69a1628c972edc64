import { getButton, openApp, openAppWithSampleData, openList, pressButton } from './support/app'
import { answerQuestions, createList } from './support/practice'
import { expect, test } from './support/test'

const ANSWERS = { dog: 'hund', bear: 'bjørn', hedgehog: 'pinnsvin' }

test('missed words survive a reload and are drilled until all are learnt', async ({ page }) => {
  await openApp(page)
  await createList(page, 'Animals EN-NO', ANSWERS)
  await pressButton(page, 'Practise')
  await answerQuestions(page, 3, () => ' Hund ')
  await expect(page.getByLabel('2 added to mistake list')).toBeVisible()
  await pressButton(page, 'Practise mistakes')
  await answerQuestions(page, 1, () => 'wrong again')

  await page.reload()
  await expect(page.getByText('2 words left')).toBeVisible()
  await answerQuestions(page, 3, (prompt) => ANSWERS[prompt])

  await expect(page.getByRole('heading', { name: 'All learnt' })).toBeVisible()
  await pressButton(page, 'Done')
  await expect(page.getByText('No mistakes', { exact: true })).toBeVisible()
})

test.describe('in a run', () => {
  test.beforeEach(async ({ page }) => {
    await openAppWithSampleData(page)
    await openList(page, 'Animals')
    await pressButton(page, 'Practise')
  })

  test('the input keeps the focus across buttons', async ({ page }) => {
    await pressButton(page, "Don't know")
    await pressButton(page, 'Continue')

    await expect(page.getByRole('textbox', { name: 'Your answer' })).toBeFocused()
  })

  test('a double tap on Submit does not skip the feedback', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Your answer' }).fill('wrong')

    await getButton(page, 'Submit').dblclick({ delay: 60 })

    await expect(page.getByText('Not quite. The answer is')).toBeVisible()
  })
})
