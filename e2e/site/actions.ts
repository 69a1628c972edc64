import { readFile } from 'node:fs/promises'

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' }).click()
}

export async function chooseFiles(page, files) {
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, 'Choose files')
  const payloads = files.map(async (file) => ({
    name: file.name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(await file.arrayBuffer()),
  }))
  await (await fileChooser).setFiles(await Promise.all(payloads))
}

/** Drops one file that holds `text` repeated `repeatCount` times. */
export async function dropFile(page, text, repeatCount = 1) {
  const dataTransfer = await page.evaluateHandle(
    ([content, count]) => {
      const transfer = new DataTransfer()
      transfer.items.add(new File(Array(count).fill(new Blob([content])), 'mail'))
      return transfer
    },
    [text, repeatCount],
  )
  await page.getByRole('main').dispatchEvent('drop', { dataTransfer })
}

export async function pasteText(page, text) {
  await pressButton(page, 'Paste')
  await page.getByLabel('Text of the e-mail').fill(text)
  await pressButton(page, 'Read text')
}

export async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download')
  await pressButton(page, buttonName)
  const download = await downloadEvent
  return new File([await readFile(await download.path())], download.suggestedFilename())
}

export function getRow(page, studentName) {
  return page
    .getByRole('row')
    .filter({ has: page.getByRole('rowheader', { name: studentName, exact: true }) })
}
