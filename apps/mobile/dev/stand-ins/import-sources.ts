import { getStringAsync } from 'expo-clipboard'
import { getDocumentAsync } from 'expo-document-picker'
import { router } from 'expo-router'

import { createImportPath, SHARE_URL } from '../../src/features/import/incoming-url'
import type { ImportSources, ReadableFile, SharedContent } from '../../src/platform/import-sources'
import type { OutboxEntry } from './outbox'

let sharedContent: SharedContent | null = null

// expo-file-system has no browser implementation, and fetch reads the picker's blob: URLs.
function openFile(uri: string, fileName?: string): ReadableFile {
  return {
    fileName,
    readBytes: async (maxByteCount) => {
      const response = await fetch(uri)
      const bytes = new Uint8Array(await response.arrayBuffer())
      return bytes.length > maxByteCount ? null : bytes
    },
  }
}

export const importSources: ImportSources = {
  pickFile: async () => {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0]
    return asset ? openFile(asset.uri, asset.name) : null
  },
  openFile,
  readClipboardText: getStringAsync,
  getSharedContent: () => sharedContent,
  clearSharedContent: () => {
    sharedContent = null
  },
  fetchUrl: (url, options) => fetch(url, options),
}

/** Hands an outbox entry back to the app, as another app's share sheet would. */
export function openEntryInApp({ text }: OutboxEntry): void {
  sharedContent = { kind: 'text', text }
  router.navigate(createImportPath(SHARE_URL))
}
