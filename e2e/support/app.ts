const FIRST_BUNDLE_TIMEOUT_MS = 240_000

/** Opens the dev entry with an empty database. Each test has its own browser storage. */
export async function openApp(page) {
  await page.goto('/')
  await page.getByText('No lists yet').waitFor({ timeout: FIRST_BUNDLE_TIMEOUT_MS })
}

/** `sampleName` is a key of `SAMPLE_DATA` in the dev entry. */
export async function openAppWithSampleData(page, sampleName = 'Everyday lists') {
  await openApp(page)
  await pressPanelTool(page, sampleName)
  await page.getByRole('heading', { name: 'Your lists' }).waitFor()
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true })
}

export function pressButton(page, name) {
  return getButton(page, name).click()
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text)
}

export async function openList(page, title) {
  await page.getByRole('button', { name: `${title},` }).click()
  await page.getByRole('heading', { name: title }).waitFor()
}

export function getPanel(page) {
  return page.getByRole('toolbar', { name: 'Dev panel' })
}

/** `name` is Lock, Network or Focus, or one of the drawers: Outbox or Tools. */
export function setPanelSwitch(page, name, isOn) {
  return getPanel(page).getByRole('switch', { name, exact: true }).setChecked(isOn)
}

export async function pressPanelTool(page, label) {
  await setPanelSwitch(page, 'Tools', true)
  await getPanel(page).getByText(label, { exact: true }).click()
  await setPanelSwitch(page, 'Tools', false)
}
