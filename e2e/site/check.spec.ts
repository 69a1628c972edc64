import {
  createClassFiles,
  createEditedEmlFile,
  createEmail,
  createEmlFile,
} from '../../apps/site/test/emails'
import { buildResult } from '../../apps/site/test/results'
import { expect, test } from '../support/test'
import { chooseFiles, dropFile, pasteText } from './actions'

test.beforeEach(({ page }) => page.goto('check/'))

test('a dropped e-mail shows what the app recorded', async ({ page }) => {
  await dropFile(page, await (await createEmlFile(buildResult('Åse Berg', 19))).text())

  await expect(page.getByRole('alert')).toContainText('This e-mail is unchanged')
  await expect(page.getByRole('definition')).toHaveText([
    'Åse Berg',
    '19/20',
    'Week 12: Animals (K7QM2XPD)',
    '2027-01-05 09:10',
    '5 minutes 12 seconds',
    '1',
  ])
})

test('an edited e-mail shows what it says beside what the app sent', async ({ page }) => {
  await chooseFiles(page, [await createEditedEmlFile()])

  await expect(page.getByRole('alert')).toContainText('The real score is 14/20.')
  await expect(page.getByRole('table', { name: 'Differences' }).getByRole('cell')).toHaveText([
    '15/20',
    '14/20',
    'grevling, correct',
    'grevlin, WRONG',
  ])
})

test('pasted text shows a name with markup as text', async ({ page }) => {
  const { body } = await createEmail(buildResult('<b>Ola</b>', 10))

  await pasteText(page, body)

  await expect(page.getByRole('definition').first()).toHaveText('<b>Ola</b>')
})

test('several e-mails get one verdict each', async ({ page }) => {
  await chooseFiles(page, [...(await createClassFiles()), new File(['Trip'], 'trip.txt')])

  await expect(page.getByRole('alert')).toContainText('3 changed, 1 unreadable, 4 unchanged.')
})

test('a copied encoded part names the student it belongs to', async ({ page }) => {
  await chooseFiles(page, await createClassFiles())

  await page.getByText('Emil Dahl', { exact: true }).click()

  await expect(page.getByText('The score of 19/20 belongs to Åse Berg')).toBeVisible()
})

test('files over the size limit are refused', async ({ page }) => {
  await dropFile(page, 'x'.repeat(100_000), 5001)

  await expect(page.getByRole('alert')).toContainText('The limit is 500 MB at a time.')
})
