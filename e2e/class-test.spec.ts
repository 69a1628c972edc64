import { readFile } from 'node:fs/promises'
import { verifyResultEmail } from '@tallyword/core'
import { digestSha256 } from '@tallyword/core/testing'
import PostalMime from 'postal-mime'

import { fillField, getButton, getPanel, openApp, pressButton, setPanelSwitch } from './support/app'
import { importClassTest, startClassTest, submitTestAnswer } from './support/class-test'
import { createList } from './support/practice'
import { expect, test } from './support/test'

async function createAndOpenTest(page) {
  await createList(page, 'Animals', { dog: 'hund', bear: 'bjørn', hedgehog: 'pinnsvin' })
  await pressButton(page, 'Back')
  await page.getByRole('tab', { name: 'Teacher' }).click()
  await fillField(page, 'Test name', 'Week 12: Animals')
  await fillField(page, 'Send results to', 'teacher@school.example')
  await page.getByRole('switch', { name: 'Shuffle words' }).uncheck()
  await pressButton(page, 'Create class test')
  await setPanelSwitch(page, 'Outbox', true)
  await getPanel(page).getByText('Open in app').click()
  await setPanelSwitch(page, 'Outbox', false)
}

async function verifySentEmail(page) {
  await page.getByRole('heading', { name: 'Sent to your teacher' }).waitFor()
  await setPanelSwitch(page, 'Outbox', true)
  const entry = getPanel(page).getByRole('listitem').filter({ hasText: 'E-mail to teacher@' })
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    entry.getByText('Download').click(),
  ])
  const { subject, text } = await PostalMime.parse(await readFile(await download.path()))
  return verifyResultEmail({ subject, body: text }, digestSha256)
}

test("a teacher's test comes back as a verified result from a student who was offline", async ({
  page,
}) => {
  await openApp(page)
  await createAndOpenTest(page)
  await expect(getButton(page, 'Start')).toBeDisabled()

  await startClassTest(page)
  await submitTestAnswer(page, 'hund')
  await setPanelSwitch(page, 'Focus', false)
  await setPanelSwitch(page, 'Focus', true)
  await setPanelSwitch(page, 'Network', false)
  await submitTestAnswer(page, 'bjørn')
  await submitTestAnswer(page, 'pinsvin', 'Finish')
  await expect(page.getByText('Queued, will send when online')).toBeVisible()
  await setPanelSwitch(page, 'Network', true)

  expect(await verifySentEmail(page)).toMatchObject({
    status: 'verified',
    result: {
      studentName: 'Åse Berg',
      score: 2,
      deviations: [{ kind: 'appLeft' }, { kind: 'resumed' }],
    },
  })
})

test('a reload during a run loses no answer', async ({ page }) => {
  await importClassTest(page)
  await startClassTest(page)
  await submitTestAnswer(page, 'hund')

  await page.goto('/settings')
  await submitTestAnswer(page, 'bjørn')
  await submitTestAnswer(page, 'pinnsvin', 'Finish')

  expect(await verifySentEmail(page)).toMatchObject({
    status: 'verified',
    result: {
      score: 3,
      deviations: [{ kind: 'appLeft' }, { kind: 'resumed' }, { kind: 'lockOff' }],
    },
  })
})
