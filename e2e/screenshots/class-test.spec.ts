import { fillField, pressButton, pressPanelTool, setPanelSwitch } from '../support/app'
import { importClassTest, startClassTest, submitTestAnswer } from '../support/class-test'
import { test } from '../support/test'
import { captureScreen } from './capture-screen'

const WITH_KEYBOARD = { hasKeyboard: true }

test('class test start', async ({ page }) => {
  await importClassTest(page, { timeLimitMin: 15 })
  await captureScreen(page, 'class-test-start')
  await pressButton(page, 'Nothing happens?')
  await captureScreen(page, 'class-test-lock-setup')
  await pressButton(page.getByRole('dialog'), 'Close')
  await setPanelSwitch(page, 'Lock', true)
  await pressButton(page, 'Start')
  await captureScreen(page, 'class-test-start-name-missing')
  await fillField(page, 'Your name', 'Åse Berg')
  await captureScreen(page, 'class-test-start-locked')
})

test("class test start on a student's Android phone", async ({ page }) => {
  await importClassTest(page, {
    name: 'Week 12: Animals of the Norwegian forest, coast and mountain',
    teacherEmail: 'anne-marie.christophersen@nordlandsvideregaaende.school.example',
    timeLimitMin: 120,
  })
  await pressButton(page, 'Close')
  await pressPanelTool(page, 'Relaunch as Android')
  await captureScreen(page, 'class-test-received')
  await pressButton(page, /^Remove the test/)
  await captureScreen(page, 'class-test-received-remove')
  await pressButton(page, 'Cancel')
  await page.getByRole('tab', { name: 'Settings' }).click()
  await pressButton(page, /^Sending account/)
  await pressButton(page, 'Remove account')
  await pressButton(page, 'Remove')
  await page.getByText('Use a send-only account').waitFor()
  await pressButton(page, 'Back')
  await page.getByRole('tab', { name: 'Lists' }).click()
  await pressButton(page, /^Take the test/)
  await captureScreen(page, 'class-test-start-android-no-account')
})

test('class test run', async ({ page }) => {
  await importClassTest(page, { timeLimitMin: 15 })
  await startClassTest(page)
  await submitTestAnswer(page, 'hund')
  await fillField(page, 'Your answer', 'bjø')
  await captureScreen(page, 'class-test-run', WITH_KEYBOARD)
  await pressButton(page, 'Finish')
  await captureScreen(page, 'class-test-finish-early')
  await pressButton(page, 'Keep going')
  await pressPanelTool(page, 'full')
  await pressButton(page, 'Next')
  await captureScreen(page, 'class-test-save-error', WITH_KEYBOARD)
  await pressButton(page, 'Finish')
  await pressButton(page, 'Finish now')
  await captureScreen(page, 'class-test-finish-error')
})

test('class test run in the last minute, with a hint and long text', async ({ page }) => {
  await importClassTest(page, {
    timeLimitMin: 1,
    items: [
      { prompt: 'big', answer: 'stor' },
      { prompt: 'big', answer: 'diger' },
      {
        prompt: 'Could you tell me the way to the railway station? '.repeat(4).trim(),
        answer: 'Hvor',
      },
    ],
  })
  await startClassTest(page)
  await setPanelSwitch(page, 'Lock', false)
  await captureScreen(page, 'class-test-run-lock-off', WITH_KEYBOARD)
  await setPanelSwitch(page, 'Lock', true)
  await submitTestAnswer(page, 'stor')
  await submitTestAnswer(page, 'diger')
  await captureScreen(page, 'class-test-run-last-item', WITH_KEYBOARD)
})
