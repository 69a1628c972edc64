import { openApp, openAppWithSampleData, pressPanelTool } from '../support/app'
import { test } from '../support/test'
import { captureScreen } from './capture-screen'

test('settings', async ({ page }) => {
  await openApp(page)
  await page.getByRole('tab', { name: 'Settings' }).click()
  await captureScreen(page, 'settings')
  await page.getByRole('button', { name: 'Appearance' }).click()
  await captureScreen(page, 'settings-appearance')
})

test('loading and storage errors', async ({ page }) => {
  await openAppWithSampleData(page)
  await pressPanelTool(page, 'stalled')
  await page.getByRole('button', { name: 'Animals,' }).click()
  await captureScreen(page, 'loading')
  await pressPanelTool(page, 'unreadable')
  await captureScreen(page, 'load-error')
  await pressPanelTool(page, 'Relaunch as iOS')
  await captureScreen(page, 'database-error')
})

test('not found', async ({ page }) => {
  await openApp(page)
  await page.goto('/no-such-page')
  await page.getByText('Nothing here').waitFor()
  await captureScreen(page, 'not-found')
})
