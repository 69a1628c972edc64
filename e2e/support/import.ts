import { fillField, openApp, pressButton } from './app'

export async function openImport(page) {
  await openApp(page)
  await pressButton(page, 'Import a list or class test')
}

/** `file` is a path, or a name with a MIME type and a buffer. */
export async function pickFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Choose a file' }).click()
  await (await fileChooser).setFiles(file)
}

export async function previewText(page, text) {
  await fillField(page, 'Or type it here', text)
  await pressButton(page, 'Preview')
}
