import { openAppWithSampleData, openList, pressButton } from '../support/app'
import { test } from '../support/test'
import { captureScreen } from './capture-screen'

const LONG_TITLE = 'Clinical pharmacology, second term: definitions for the exam'

async function openExportSheet(page, sampleName, listTitle) {
  await openAppWithSampleData(page, sampleName)
  await openList(page, listTitle)
  await pressButton(page, 'Export')
}

test('export formats', async ({ page }) => {
  await openExportSheet(page, 'Everyday lists', 'Animals')
  await captureScreen(page, 'export')
  await pressButton(page, /^Submit to public page/)
  await captureScreen(page, 'export-submit')
})

for (const [screenName, sampleName, listTitle] of [
  ['export-empty', 'Edge cases', 'Next week'],
  ['export-long-title', 'Edge cases', LONG_TITLE],
  ['export-long-list', '2,000 words', 'Numbers'],
]) {
  test(screenName, async ({ page }) => {
    await openExportSheet(page, sampleName, listTitle)
    await captureScreen(page, screenName)
  })
}
