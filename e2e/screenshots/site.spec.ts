import { SITE_STATES } from '../site/states'
import { SITE_URL } from '../support/base-config'
import { test } from '../support/test'
import { captureViewports } from './capture-screen'

const viewports = {
  'small-phone': { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  desktop: { width: 1280, height: 800 },
}

test.use({ baseURL: SITE_URL })

for (const [stateName, openState] of Object.entries(SITE_STATES)) {
  test(`site ${stateName}`, async ({ page }) => {
    await openState(page)
    const hasDialog = await page.getByRole('dialog').isVisible()
    await captureViewports(page, `site-${stateName}`, { viewports, fullPage: !hasDialog })
  })
}
