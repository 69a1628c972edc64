import path from 'node:path'
import { defineConfig } from '@playwright/test'

import { findChromiumPath } from './chromium-path'

const APP_PORT = process.env.APP_PORT ?? 8081
const SITE_PORT = process.env.SITE_PORT ?? 5173

export const ROOT_DIRECTORY = path.join(__dirname, '../..')
const APP_URL = `http://localhost:${APP_PORT}/`
export const SITE_URL = `http://localhost:${SITE_PORT}/`

const serverOptions = {
  cwd: ROOT_DIRECTORY,
  reuseExistingServer: !process.env.CI,
  timeout: 180_000,
}

export const baseConfig = defineConfig({
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  reporter: 'list',
  // The first test of a cold run waits for Metro to bundle the app.
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: [
    {
      ...serverOptions,
      command: `npm run dev:app -- --port ${APP_PORT}`,
      url: APP_URL,
      // Stops the Expo CLI from downloading DevTools and advertising over Bonjour.
      env: { EXPO_UNSTABLE_HEADLESS: '1' },
    },
    { ...serverOptions, command: `npm run dev:site -- --port ${SITE_PORT}`, url: SITE_URL },
  ],
})
