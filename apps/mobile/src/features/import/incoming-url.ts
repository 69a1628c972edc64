import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js'
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js'
import type { ImportInput } from '@tallyword/core'

import type { ImportSources } from '../../platform/import-sources'
import { readFile, readSharedContent } from './read-input'

const FILE_URL = /^(?:content|file):\/\//
// expo-sharing opens the app with this address when another app shares to it.
const SHARE_URL = /^tallyword:\/\/expo-sharing/
const APP_LINK = /^tallyword:\/\/\/?import\/?\?data=/

let requestCount = 0

/** Sends files, shares and links to Import. The router calls it with every URL, also at launch. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (![FILE_URL, SHARE_URL, APP_LINK].some((pattern) => pattern.test(path))) return path
  // The router percent-decodes parameters more than once, which would corrupt a content:// URI.
  // `requestId` makes an open Import screen read the same URL again.
  return `/import?source=${toBase64url(utf8fromString(path))}&requestId=${++requestCount}`
}

/** Reads what the route's `source` parameter refers to. */
export async function readIncomingContent(
  source: string,
  importSources: ImportSources,
): Promise<ImportInput | null> {
  const url = utf8toString(fromBase64url(source))
  if (FILE_URL.test(url)) return readFile(importSources.openFile(url))
  if (SHARE_URL.test(url)) return readSharedContent(importSources)
  return { content: url }
}
