import { encodeClassTest } from '@tallyword/core'
import { buildClassTest, digestSha256 } from '@tallyword/core/testing'

import { fillField, openApp, pressButton, setPanelSwitch } from '../support/app'
import { startClassTest } from '../support/class-test'
import { previewText } from '../support/import'
import { test } from '../support/test'
import { captureScreen } from './capture-screen'

const WITH_KEYBOARD = { hasKeyboard: true }
const DAY_MS = 86_400_000

async function captureWithText(page, text, name, options) {
  await page.getByText(text).last().waitFor()
  await captureScreen(page, name, options)
}

async function openClassTest(page, overrides) {
  await page.getByRole('tab', { name: 'Lists' }).click()
  await page.getByRole('button', { name: 'Import' }).click()
  await previewText(page, await encodeClassTest(buildClassTest(overrides), digestSha256))
}

async function takeTest(page, studentName) {
  await startClassTest(page, studentName)
  await fillField(page, 'Your answer', 'hund')
  await pressButton(page, 'Finish')
  await pressButton(page, 'Finish now')
  await page.getByText('Answers saved').waitFor()
}

async function takeTestAsNextStudent(page, studentName) {
  await pressButton(page, 'Next student')
  await pressButton(page, 'Remove')
  await takeTest(page, studentName)
}

async function openSettingsRow(page, title) {
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: title }).click()
}

async function saveAccount(page, host) {
  await openSettingsRow(page, 'Sending account')
  await pressButton(page, 'Change account')
  await fillField(page, 'Server', host)
  await fillField(page, 'Password', 'wrong-password')
  await pressButton(page, 'Save')
  await page.getByText(`${host}, port 465`).waitFor()
  await pressButton(page, 'Back')
}

test.beforeEach(({ page }) => openApp(page))

test('submission: offline, then sent', async ({ page }) => {
  await openClassTest(page)
  await setPanelSwitch(page, 'Network', false)
  await takeTest(page)
  await captureWithText(page, 'No connection', 'submission-queued')
  await setPanelSwitch(page, 'Network', true)
  await captureWithText(page, 'E-mail sent', 'submission-sent')
  await pressButton(page, 'Next student')
  await captureScreen(page, 'submission-next-student')
})

test('submission: perfect score and long names', async ({ page }) => {
  await openClassTest(page, {
    name: 'Clinical pharmacology, second term: definitions for the exam',
    teacherEmail: 'anne-margrethe.kristoffersen@languages.upper-secondary.school.example',
    items: [{ prompt: 'dog', answer: 'hund' }],
  })
  await startClassTest(page)
  await fillField(page, 'Your answer', 'hund')
  await pressButton(page, 'Finish')
  await setPanelSwitch(page, 'Lock', false)
  await captureWithText(page, 'E-mail sent', 'submission-perfect')
})

for (const [host, text, name] of [
  ['timeout.school.example', 'Sending your answers', 'submission-sending'],
  ['busy.school.example', 'Mail server busy', 'submission-server-busy'],
  ['smtp.school.example', 'Send it yourself', 'submission-login-refused'],
]) {
  test(`submission: ${text}`, async ({ page }) => {
    await saveAccount(page, host)
    await openClassTest(page)
    await takeTest(page)
    await captureWithText(page, text, name)
  })
}

test('submission: no account', async ({ page }) => {
  await openSettingsRow(page, 'Sending account')
  await pressButton(page, 'Remove account')
  await pressButton(page, 'Remove')
  await pressButton(page, 'Back')
  await openClassTest(page)
  await takeTest(page)
  await setPanelSwitch(page, 'Lock', false)
  await captureWithText(page, 'Share file', 'submission-no-account')
  await pressButton(page, 'Share file')
  await captureScreen(page, 'submission-hand-over')
  await pressButton(page, 'I sent it')
  await captureWithText(page, 'Result handed over', 'submission-handed-over')
})

test('results queue', async ({ page }) => {
  await openSettingsRow(page, 'Results queue')
  await captureScreen(page, 'results-queue-empty')
  await pressButton(page, 'Back')
  await openClassTest(page)
  await takeTest(page)
  await takeTestAsNextStudent(page, 'محمد بن عبد الله')
  await page.getByText('E-mail sent').waitFor()
  await setPanelSwitch(page, 'Network', false)
  await takeTestAsNextStudent(page, 'Maximiliane Alexandra Kristoffersen-Abdurrahman de la Fuente')
  await pressButton(page, 'Done')
  await captureWithText(page, '1 result not sent yet', 'lists-unsent-result')
  await openSettingsRow(page, 'Results queue')
  await captureScreen(page, 'results-queue')
  await page.clock.setSystemTime(Date.now() + DAY_MS)
  await pressButton(page, 'Try now')
  await captureWithText(page, 'Stopped trying', 'results-queue-failed')
})

test('submission: failed after 24 hours', async ({ page }) => {
  await openClassTest(page)
  await setPanelSwitch(page, 'Network', false)
  await takeTest(page)
  await setPanelSwitch(page, 'Lock', false)
  await setPanelSwitch(page, 'Focus', false)
  await page.clock.setSystemTime(Date.now() + DAY_MS)
  await setPanelSwitch(page, 'Focus', true)
  await captureWithText(page, 'Stopped trying', 'submission-failed')
})

test('sending account', async ({ page }) => {
  await openSettingsRow(page, 'Sending account')
  await captureScreen(page, 'sending-account', WITH_KEYBOARD)
  await pressButton(page, 'Send a test e-mail')
  await captureWithText(page, 'Test e-mail sent', 'sending-account-test-sent')
  await pressButton(page, 'Change account')
  await captureScreen(page, 'sending-account-change')
  await fillField(page, 'Password', 'wrong-password')
  await pressButton(page, 'Save')
  await pressButton(page, 'Send a test e-mail')
  await captureWithText(page, 'Many providers', 'sending-account-test-refused', WITH_KEYBOARD)
  await pressButton(page, 'Remove account')
  await captureScreen(page, 'sending-account-remove')
  await pressButton(page, 'Remove')
  await captureScreen(page, 'sending-account-new', WITH_KEYBOARD)
  await page.getByRole('button', { name: 'Provider' }).click()
  await captureScreen(page, 'sending-account-providers')
  await page.getByRole('radio', { name: 'Gmail' }).click()
  await fillField(page, 'Port', '587')
  await pressButton(page, 'Save')
  await captureScreen(page, 'sending-account-invalid')
})
