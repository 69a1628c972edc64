import { encodeClassTest } from '@tallyword/core'
import { buildClassTest, digestSha256 } from '@tallyword/core/testing'

import { fillField, getButton, pressButton, setPanelSwitch } from './app'
import { openImport, previewText } from './import'

/** Opens the app, imports `buildClassTest(overrides)` and stops on Class test start. */
export async function importClassTest(page, overrides = {}) {
  await openImport(page)
  await previewText(page, await encodeClassTest(buildClassTest(overrides), digestSha256))
  await getButton(page, 'Start').waitFor()
}

export async function startClassTest(page, studentName = 'Åse Berg') {
  await fillField(page, 'Your name', studentName)
  await setPanelSwitch(page, 'Lock', true)
  await pressButton(page, 'Start')
  await page.getByRole('textbox', { name: 'Your answer' }).waitFor()
}

export async function submitTestAnswer(page, answer, buttonName = 'Next') {
  await fillField(page, 'Your answer', answer)
  const prompt = await page.getByRole('heading').elementHandle()
  await pressButton(page, buttonName)
  await prompt.waitForElementState('hidden')
}
