import {
  fillField,
  getButton,
  openApp,
  openAppWithSampleData,
  openList,
  pressButton,
} from '../support/app'
import { test } from '../support/test'
import { captureScreen } from './capture-screen'

function openTeacherTab(page) {
  return page.getByRole('tab', { name: 'Teacher' }).click()
}

test('teacher with no lists', async ({ page }) => {
  await openApp(page)
  await openTeacherTab(page)
  await captureScreen(page, 'teacher-empty')
})

test('teacher creates and deletes a test', async ({ page }) => {
  await openAppWithSampleData(page)
  await openTeacherTab(page)
  await captureScreen(page, 'teacher')
  await page.getByRole('switch', { name: 'Time limit' }).click()
  await fillField(page, 'Minutes', '500')
  await fillField(page, 'Send results to', 'teacher@school')
  await pressButton(page, 'Create class test')
  await captureScreen(page, 'teacher-invalid')
  await fillField(page, 'Minutes', '15')
  await fillField(page, 'Send results to', 'teacher@school.example')
  await fillField(page, 'Test name', 'Week 12: Animals')
  await captureScreen(page, 'teacher-filled', { hasKeyboard: true })
  await pressButton(page, /^Marking/)
  await captureScreen(page, 'teacher-marking')
  await pressButton(page, 'Done')
  await pressButton(page, 'Create class test')
  await getButton(page, /^Week 12/).waitFor()
  await getButton(page, /^Result checker/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'teacher-created')
  await pressButton(page, /^Week 12/)
  await captureScreen(page, 'teacher-test-actions')
  await pressButton(page, 'Delete test')
  await captureScreen(page, 'teacher-delete')
})

test('teacher with long titles', async ({ page }) => {
  await openAppWithSampleData(page, 'Edge cases')
  await openTeacherTab(page)
  await pressButton(page, /^List to test/)
  await captureScreen(page, 'teacher-list-picker')
})

test('teacher with multi-part answers', async ({ page }) => {
  await openAppWithSampleData(page)
  await openList(page, 'Anatomy: the heart')
  for (const [prompt, answer] of [
    ['magnus', 'big, large'],
    ['pulsare', '(to) beat'],
    ['apex', 'tip / top'],
    ['septum', 'wall; partition'],
  ]) {
    await pressButton(page, 'Add word')
    await fillField(page, /^Prompt/, prompt)
    await fillField(page, /^Answer/, answer)
    await pressButton(page, 'Save')
  }
  await getButton(page, 'Add word').waitFor()
  await pressButton(page, 'Back')
  await openTeacherTab(page)
  await captureScreen(page, 'teacher-multi-part')
})
