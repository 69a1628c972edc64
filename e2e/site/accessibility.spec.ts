import AxeBuilder from '@axe-core/playwright'

import { expect, test } from '../support/test'
import { SITE_STATES } from './states'

// WCAG's reflow criterion, which axe does not check, forbids horizontal scrolling at this width.
const REFLOW_WIDTH = 320

async function findAxeViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' })
  const { violations } = await new AxeBuilder({ page }).analyze()
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)
}

for (const [stateName, openState] of Object.entries(SITE_STATES)) {
  test(`${stateName} has no accessibility violation`, async ({ page }) => {
    await openState(page)
    await page.getByRole('heading', { level: 1 }).waitFor()

    expect(await findAxeViolations(page, 'light')).toEqual([])
    await page.setViewportSize({ width: REFLOW_WIDTH, height: 568 })
    expect(await findAxeViolations(page, 'dark')).toEqual([])
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(REFLOW_WIDTH)
  })
}
