import path from 'node:path'

import { pressButton, setPanelSwitch } from '../support/app'
import { openImport, pickFile, previewText } from '../support/import'
import { test } from '../support/test'
import { captureScreen } from './capture-screen'

const WITH_KEYBOARD = { hasKeyboard: true }
const FILE_URL = 'https://files.school.example/week-3.csv'

const FOOD_LIST = `Kapitel 4: Essen
der Käse;cheese
das Brötchen;bread roll
die Soße;sauce
süß;sweet
Guten Appetit!;Enjoy your meal!
das Gemüse
der Löffel;spoon
die Gabel;fork`

const TERM_TABLE = `No,Latin,English,Region
1,cor,heart,thorax
2,hepar,liver,abdomen
3,ren,kidney,abdomen`

test('import preview', async ({ page }) => {
  await openImport(page)
  await captureScreen(page, 'import', WITH_KEYBOARD)
  await previewText(page, FOOD_LIST)
  await captureScreen(page, 'import-preview', WITH_KEYBOARD)
  await pressButton(page, 'Import 7 words')
  await captureScreen(page, 'import-done')
})

test('import of a table', async ({ page }) => {
  await openImport(page)
  await previewText(page, TERM_TABLE)
  await pressButton(page, 'Import 3 words')
  await captureScreen(page, 'import-table')
  await pressButton(page, 'Adjust')
  await captureScreen(page, 'import-adjust')
})

test('import of unusual text', async ({ page }) => {
  const textsByName = {
    'import-split': `Anatomy\n${'cor;heart\n'.repeat(4500)}${'hepar\n'.repeat(12)}`,
    'import-long-text': `${'A long title '.repeat(5)}\nكلب;犬\ndyspnoea;${'short of breath '.repeat(12)}`,
    'import-damaged-test': '-----BEGIN TALLYWORD CLASS TEST V1-----\nAAAA',
    'import-cut-off-link': 'https://tallyword.example/open/#v1-eJx',
    'import-newer-version': '{"format":"tallyword-list","version":2}',
  }
  await openImport(page)
  for (const [name, text] of Object.entries(textsByName)) {
    await pickFile(page, { name: 'words.txt', mimeType: 'text/plain', buffer: Buffer.from(text) })
    await captureScreen(page, name)
    await pressButton(page, 'Back')
  }
  await previewText(page, 'dog hund\ncat katt')
  await captureScreen(page, 'import-no-words')
  await pressButton(page, 'Choose the separator')
  await captureScreen(page, 'import-no-words-adjust')
  await pressButton(page, 'Done')
  await captureScreen(page, 'import-no-words-preview')
})

test('import of unusual files', async ({ page }) => {
  await openImport(page)
  await pickFile(page, path.join(__dirname, '../fixtures/Essen.csv'))
  await captureScreen(page, 'import-encoding')
  await pressButton(page, 'Back')
  await pickFile(page, { name: 'words.xlsx', mimeType: '', buffer: Buffer.from('PK\x03\x04') })
  await captureScreen(page, 'import-spreadsheet')
  await pressButton(page, 'Back')
  await pickFile(page, { name: 'words.csv', mimeType: '', buffer: Buffer.alloc(6_000_000) })
  await captureScreen(page, 'import-too-large')
})

test('import of a download', async ({ page }) => {
  const request = new Promise((resolve) => page.route(FILE_URL, resolve))
  await openImport(page)
  await previewText(page, FILE_URL)
  await captureScreen(page, 'import-download')
  await setPanelSwitch(page, 'Network', false)
  await pressButton(page, 'Download')
  await captureScreen(page, 'import-download-offline')
  await setPanelSwitch(page, 'Network', true)
  await pressButton(page, 'Try again')
  await captureScreen(page, 'import-download-pending')
  await (await request).fulfill({ contentType: 'text/html', body: '<p>Sign in</p>' })
  await captureScreen(page, 'import-download-web-page')
})
