import path from 'node:path'

import { fillField, pressButton } from './support/app'
import { openImport, pickFile } from './support/import'
import { expect, test } from './support/test'

// In the form that German Excel saves: Windows-1252, semicolons, CRLF and an empty last row.
const CSV_PATH = path.join(__dirname, 'fixtures/Essen.csv')
const ANSWERS_BY_PROMPT = { 'der Käse': 'cheese', 'die Soße': 'sauce' }

test('imports a CSV file through the picker and drills it', async ({ page }) => {
  await openImport(page)
  await pickFile(page, CSV_PATH)
  await page.getByRole('button', { name: /Western European$/ }).click()
  await pressButton(page, 'Import 2 words')

  await expect(page.getByRole('heading', { name: 'Essen' })).toBeVisible()
  await expect(page.getByText('1 line skipped')).toBeVisible()

  await pressButton(page, 'Practise')
  await expect(page.getByText('Write in English')).toBeVisible()
  const prompt = await page
    .getByText(/^(der Käse|die Soße)$/)
    .filter({ visible: true })
    .innerText()
  await fillField(page, 'Your answer', ANSWERS_BY_PROMPT[prompt])
  await page.keyboard.press('Enter')

  await expect(page.getByText('Correct', { exact: true })).toBeVisible()
})
