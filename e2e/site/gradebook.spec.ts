import { createClassFiles, createEmlFile } from '../../apps/site/test/emails'
import { buildResult, NEXT_TEST } from '../../apps/site/test/results'
import { expect, test } from '../support/test'
import { chooseFiles, downloadFile, getRow, pressButton } from './actions'

/** Navigates to Help, and returns the type of each dialog that the browser showed. */
async function leavePage(page) {
  const dialogTypes = []
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type())
    return dialog.accept()
  })
  await page.getByRole('link', { name: 'Help' }).click()
  await page.waitForURL('**/help/')
  return dialogTypes
}

test.beforeEach(async ({ page }) => {
  await page.goto('gradebook/')
  await chooseFiles(page, await createClassFiles())
  await expect(page.getByRole('status')).toHaveText('Read 7 result e-mails, 3 changed.')
})

test('an override is kept when a second test is added to the downloaded workbook', async ({
  page,
}) => {
  await page.getByLabel('Override for Chloé Martin').fill('4+')
  const firstWorkbook = await downloadFile(page, 'Download spreadsheet')

  await page.reload()
  await chooseFiles(page, [
    await createEmlFile(buildResult('Chloé Martin', 20, NEXT_TEST)),
    firstWorkbook,
  ])
  const secondWorkbook = await downloadFile(page, 'Download spreadsheet')
  await page.reload()
  await chooseFiles(page, [secondWorkbook])
  await page.getByRole('radio', { name: 'Overview' }).check()

  await expect(getRow(page, 'Chloé Martin').getByRole('cell')).toHaveText(['4+ 16/20', '6 20/20'])
})

test('the download has a dated name', async ({ page }) => {
  await page.clock.setFixedTime(new Date(2027, 0, 5, 14, 30))

  const workbook = await downloadFile(page, 'Download spreadsheet')

  expect(workbook.name).toBe('Gradebook 2027-01-05 14.30.xlsx')
})

test('an edited e-mail is flagged and has its real score', async ({ page }) => {
  await expect(getRow(page, 'Ben Olsen')).toContainText(/14\/20.*E-mail changed/)
})

test('a scale with an edited threshold regrades the rows', async ({ page }) => {
  await pressButton(page, /^Grades:/)
  await page.getByRole('radio', { name: 'Pass or fail' }).check()
  await page.getByLabel('Lowest percentage for Pass').fill('70.5')
  await pressButton(page, 'Use this scale')

  await expect(getRow(page, 'Ben Olsen')).toContainText('Fail')
})

test('correcting a name clears the repeat attempt flag', async ({ page }) => {
  await expect(getRow(page, 'dawid nowak')).toContainText('Repeat attempt')

  await pressButton(page, 'dawid nowak')
  await page.getByLabel('Name in the gradebook').fill('Dawid Kowal')
  await page.keyboard.press('Enter')

  await expect(getRow(page, 'Dawid Kowal')).not.toContainText('Repeat attempt')
})

test('a result is removed after confirmation', async ({ page }) => {
  await pressButton(page, 'Emil Dahl')
  await pressButton(page, 'Remove result')
  await pressButton(page, 'Remove')

  await expect(getRow(page, 'Emil Dahl')).toHaveCount(0)
})

test('leaving with changes that are not downloaded asks first', async ({ page }) => {
  expect(await leavePage(page)).toEqual(['beforeunload'])
})

test('leaving after a download does not ask', async ({ page }) => {
  await downloadFile(page, 'Download spreadsheet')

  expect(await leavePage(page)).toEqual([])
})
