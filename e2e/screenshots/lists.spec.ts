import {
  fillField,
  openApp,
  openAppWithSampleData,
  openList,
  pressButton,
  pressPanelTool,
  setPanelSwitch,
} from '../support/app'
import { test } from '../support/test'
import { captureScreen } from './capture-screen'

const WITH_KEYBOARD = { hasKeyboard: true }

test('first list', async ({ page }) => {
  await openApp(page)
  await captureScreen(page, 'lists-empty')
  await pressButton(page, 'New list')
  await pressButton(page, 'Create list')
  await captureScreen(page, 'list-editor-invalid', WITH_KEYBOARD)
  await fillField(page, 'Title', 'Animals')
  await pressButton(page, 'You answer in English')
  await captureScreen(page, 'language-picker')
  await page.getByRole('radio', { name: 'Norwegian' }).click()
  await captureScreen(page, 'list-editor', WITH_KEYBOARD)
  await pressButton(page, 'Create list')
  await captureScreen(page, 'list-detail-empty')
  await pressButton(page, 'Back')
  await captureScreen(page, 'lists-single')
})

test('item editor', async ({ page }) => {
  await openAppWithSampleData(page)
  await openList(page, 'Animals')
  await pressButton(page, 'Add word')
  await fillField(page, 'Prompt · English', 'wolf')
  await fillField(page, 'Answer · Norwegian', 'ulv')
  await pressButton(page, 'Save & next')
  await page.getByText('Saved: wolf – ulv').waitFor()
  await fillField(page, 'Prompt · English', 'reindeer')
  await fillField(page, 'Answer · Norwegian', 'reinsdyr')
  await captureScreen(page, 'item-editor', WITH_KEYBOARD)
  await pressButton(page, 'Close')
  await captureScreen(page, 'item-editor-discard')
  await pressButton(page, 'Keep editing')
  await pressPanelTool(page, 'full')
  await pressButton(page, 'Save')
  await captureScreen(page, 'item-editor-save-error', WITH_KEYBOARD)
  await setPanelSwitch(page, 'Network', false)
  await fillField(page, 'Answer · Norwegian', 'reinsdyr '.repeat(25))
  await pressButton(page, 'Look up')
  await captureScreen(page, 'item-editor-offline-too-long')
})

test('overview and search', async ({ page }) => {
  await openAppWithSampleData(page)
  await captureScreen(page, 'lists')
  await page.getByRole('searchbox').fill('he')
  await captureScreen(page, 'lists-search')
  await page.getByRole('searchbox').fill('zebra')
  await captureScreen(page, 'lists-search-no-match')
})

test('list detail', async ({ page }) => {
  await openAppWithSampleData(page)
  await openList(page, 'Animals')
  await captureScreen(page, 'list-detail')
  await pressButton(page, 'Delete')
  await captureScreen(page, 'list-delete')
  await pressButton(page, 'Cancel')
  await pressButton(page, 'dog, hund')
  await captureScreen(page, 'item-editor-existing', WITH_KEYBOARD)
  await pressButton(page, 'Delete word')
  await captureScreen(page, 'list-detail-undo')
  await pressButton(page, 'Search this list')
  await page.getByRole('searchbox', { name: 'Search this list' }).fill('r')
  await captureScreen(page, 'list-detail-search', WITH_KEYBOARD)
})

test('long text and other scripts', async ({ page }) => {
  await openAppWithSampleData(page, 'Edge cases')
  await captureScreen(page, 'lists-edge-cases')
  await openList(page, 'definitions for the exam')
  await captureScreen(page, 'list-detail-long-text')
  await pressButton(page, 'Back')
  await openList(page, 'كلمات يومية')
  await captureScreen(page, 'list-detail-arabic-japanese')
})

test('merge and full list', async ({ page }) => {
  await openAppWithSampleData(page)
  await pressPanelTool(page, '2,000 words')
  await openList(page, 'Numbers')
  await captureScreen(page, 'list-detail-2000-items')
  await pressButton(page, 'Add word')
  await captureScreen(page, 'item-editor-list-full')
  await pressButton(page, 'Close')
  await pressButton(page, 'Back')
  await pressButton(page, 'Merge all')
  await captureScreen(page, 'merge-too-many')
  await page.getByRole('checkbox', { name: 'Numbers' }).click()
  await captureScreen(page, 'merge')
})

test('examples', async ({ page }) => {
  await openApp(page)
  await pressButton(page, 'Add example lists')
  await captureScreen(page, 'examples')
  await pressButton(page, 'Add Animals in Norwegian')
  await captureScreen(page, 'examples-added')
})
