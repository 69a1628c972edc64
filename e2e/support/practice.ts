import { fillField, getButton, pressButton } from './app'

/** Creates an English to Norwegian list from `answersByPrompt`, and stops on its detail screen. */
export async function createList(page, title, answersByPrompt) {
  await pressButton(page, 'New list')
  await fillField(page, 'Title', title)
  await page.getByRole('button', { name: 'You answer in' }).click()
  await page.getByLabel('Search languages').fill('Norw')
  await page.getByRole('radio', { name: 'Norwegian' }).click()
  await pressButton(page, 'Create list')
  await pressButton(page, 'Add word')
  for (const [prompt, answer] of Object.entries(answersByPrompt)) {
    await fillField(page, /^Prompt/, prompt)
    await fillField(page, /^Answer/, answer)
    await pressButton(page, 'Save & next')
    await page.getByText(`Saved: ${prompt}`).waitFor()
  }
  await pressButton(page, 'Close')
}

export async function getPrompt(page) {
  await getButton(page, 'Submit').waitFor()
  return page.getByRole('heading').innerText()
}

/** Types into whatever has the focus, so it fails if the answer input has lost it. */
export async function submitAnswer(page, answer) {
  await getButton(page, 'Submit').waitFor()
  await page.keyboard.insertText(answer)
  await page.keyboard.press('Enter')
  await getButton(page, 'Continue').waitFor()
}

/** Answers `questionCount` questions with `getAnswer(prompt)`, and continues after each. */
export async function answerQuestions(page, questionCount, getAnswer) {
  for (let index = 0; index < questionCount; index += 1) {
    await submitAnswer(page, getAnswer(await getPrompt(page)))
    await page.keyboard.press('Enter')
  }
}
