import { readFile } from 'node:fs/promises'
import { verifyResultEmail } from '@tallyword/core'
import { digestSha256 } from '@tallyword/core/testing'
import PostalMime from 'postal-mime'

import { getPanel, setPanelSwitch } from './support/app'
import { importClassTest, startClassTest, submitTestAnswer } from './support/class-test'
import { expect, test } from './support/test'

test('the dev panel offers a sent result as an .eml file that verifies', async ({ page }) => {
  await importClassTest(page, { items: [{ prompt: 'bear', answer: 'bjørn' }] })
  await startClassTest(page)
  await submitTestAnswer(page, 'bjørn', 'Finish')
  await setPanelSwitch(page, 'Outbox', true)

  const download = page.waitForEvent('download')
  await getPanel(page).getByText('Download').click()

  const { subject, text } = await PostalMime.parse(await readFile(await (await download).path()))
  expect(subject).toBe('Result K7QM2XPD Åse Berg')
  expect((await verifyResultEmail({ subject, body: text }, digestSha256)).status).toBe('verified')
})
