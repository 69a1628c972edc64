import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js'
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js'
import type { ImportInput } from '@tallyword/core'
import { clearInitialURL, getLinkingURL } from 'expo-linking'

import type { ImportSources } from '../../platform/import-sources'
import { readFile, readSharedContent } from './read-input'

const FILE_URL = /^(?:content|file):\/\//
// expo-sharing opens the app with this address when another app shares to it.
export const SHARE_URL = 'tallyword://expo-sharing'
const APP_LINK = /^tallyword:\/\/\/?import\/?\?data=/

let requestCount = 0

/** Sends files, shares and links to Import. The router calls it with every URL, also at launch. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  // On Android the router drops a launch URL that takes over 150 ms to read, and misses one that
  // arrives during startup. expo-linking keeps the latest URL until it is cleared.
  const url = initial ? (getLinkingURL() ?? path) : path
  clearInitialURL()

  // usePendingShare opens a share that launched the app.
  if (url === SHARE_URL) return initial ? '/' : createImportPath(url)
  return FILE_URL.test(url) || APP_LINK.test(url) ? createImportPath(url) : url
}

export function createImportPath(url: string): string {
  // The router percent-decodes parameters more than once, which would corrupt a content:// URI.
  // `requestId` makes an open Import screen read the same URL again.
  return `/import?source=${toBase64url(utf8fromString(url))}&requestId=${++requestCount}`
}

/** Reads what the route's `source` parameter refers to. */
export async function readIncomingContent(
  source: string,
  importSources: ImportSources,
): Promise<ImportInput | null> {
  const url = utf8toString(fromBase64url(source))
  if (FILE_URL.test(url)) return readFile(importSources.openFile(url))
  if (url === SHARE_URL) return readSharedContent(importSources)
  return { content: url }
}
