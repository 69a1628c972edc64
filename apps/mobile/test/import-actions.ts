import { getItems, getWordListSummaries } from '@tallyword/database'

import { createTestDevice } from './create-test-device'
import { createFakeFile } from './fakes/import-sources'
import { renderApp } from './render-app'
import { pressButton } from './user-actions'

/** Opens Import on a new device, pastes `text`, and returns the device. */
export async function pasteIntoImport(text) {
  const device = await createTestDevice()
  device.importSources.readClipboardText.mockResolvedValue(text)
  await renderApp(device, '/import')
  await pressButton(/^Paste from clipboard/)
  return device
}

/** Opens Import on a new device, picks a file with `content`, and returns the device. */
export async function pickFileInImport(content, fileName?) {
  const device = await createTestDevice()
  device.importSources.pickFile.mockResolvedValue(createFakeFile(content, fileName))
  await renderApp(device, '/import')
  await pressButton(/^Choose a file/)
  return device
}

export async function getStoredLists({ database }) {
  const lists = await getWordListSummaries(database)
  return Promise.all(
    lists.map(async (list) => ({ ...list, items: await getItems(database, list.id) })),
  )
}
