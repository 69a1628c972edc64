import { defineConfig } from '@playwright/test'

import { baseConfig, SITE_URL } from './e2e/support/base-config'

export default defineConfig(baseConfig, {
  projects: [
    { name: 'app', testDir: 'e2e', testIgnore: ['site/**', 'screenshots/**'] },
    {
      name: 'site',
      testDir: 'e2e/site',
      use: { baseURL: SITE_URL, viewport: { width: 1280, height: 800 } },
    },
  ],
})
