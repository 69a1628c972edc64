import path from 'node:path'

import { ROOT_DIRECTORY } from '../support/base-config'

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots')
const DEV_PANEL_HEIGHT = 32
const ANIMATION_DURATION_MS = 450
const RELAYOUT_DURATION_MS = 120

const APP_VIEWPORTS = {
  'small-phone': { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  'tablet-portrait': { width: 768, height: 1024 },
  'tablet-landscape': { width: 1024, height: 768 },
}

// The height left by the status bar and the keyboard on a 4-inch iPhone and a 9.7-inch iPad.
const KEYBOARD_VIEWPORTS = {
  'small-phone-keyboard': { width: 320, height: 295 },
  'tablet-landscape-keyboard': { width: 1024, height: 350 },
}

const CONTACT_SHEET_STYLE = `
  body { display: flex; gap: 12px; width: max-content; margin: 0; padding: 12px; background: #8a8da3 }
  div { display: flex; flex-flow: column wrap; align-items: start; gap: 12px; max-height: 880px }`

async function saveContactSheet(page, name, imageGroups) {
  const renderImage = ({ png, width }) =>
    `<img style="order: ${width}" width="${width > 600 ? width * 0.38 : width}" src="data:image/png;base64,${png.toString('base64')}">`
  const renderGroup = (images) => `<div>${images.map(renderImage).join('')}</div>`
  const sheetPage = await page.context().newPage()
  await sheetPage.setContent(
    `<style>${CONTACT_SHEET_STYLE}</style>${imageGroups.map(renderGroup).join('')}`,
  )
  await sheetPage.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), fullPage: true })
  await sheetPage.close()
}

/**
 * Saves `screenshots/<name>/<viewport>-<scheme>.png` for each viewport in light and dark, and all
 * of them side by side as `screenshots/<name>.png`. The top `topOffset` pixels are left out.
 */
export async function captureViewports(page, name, { viewports, topOffset = 0, fullPage = false }) {
  const initialViewport = page.viewportSize()
  await page.mouse.move(0, 0)
  await page.waitForTimeout(ANIMATION_DURATION_MS)
  const imageGroups = []
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme })
    const images = []
    for (const [viewportName, { width, height }] of Object.entries(viewports)) {
      await page.setViewportSize({ width, height: height + topOffset })
      await page.waitForTimeout(RELAYOUT_DURATION_MS)
      const png = await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, name, `${viewportName}-${colorScheme}.png`),
        fullPage,
        clip: fullPage ? undefined : { x: 0, y: topOffset, width, height },
      })
      images.push({ png, width })
    }
    imageGroups.push(images)
  }
  await page.emulateMedia({ colorScheme: 'light' })
  await page.setViewportSize(initialViewport)
  await saveContactSheet(page, name, imageGroups)
}

/** Captures the app's current screen. `hasKeyboard` adds the heights that a keyboard leaves. */
export function captureScreen(page, name, { hasKeyboard = false } = {}) {
  const viewports = hasKeyboard ? { ...APP_VIEWPORTS, ...KEYBOARD_VIEWPORTS } : APP_VIEWPORTS
  return captureViewports(page, name, { viewports, topOffset: DEV_PANEL_HEIGHT })
}
