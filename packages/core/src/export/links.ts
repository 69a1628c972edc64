import { toBase64url } from '@exodus/bytes/base64.js'

import { compressText } from '../encoding'
import type { WordListContent } from '../word-list'
import { serializeListFile } from './list-file'

export const LINK_VERSION = 1

// Messaging apps and classroom platforms cut off or refuse longer addresses.
const MAX_SENDABLE_LINK_LENGTH = 2000

/** Returns an address on the site that carries `content` in its fragment. */
export function createListLink(content: WordListContent, siteUrl: string): string {
  return createSiteLink(serializeListFile(content), siteUrl)
}

/** Like `createListLink`, for the text that `encodeClassTest` returns. */
export function createClassTestLink(classTestFile: string, siteUrl: string): string {
  return createSiteLink(classTestFile, siteUrl)
}

/** Returns the `tallyword://` link with the same payload as `siteLink`. */
export function createAppLink(siteLink: string): string {
  return `tallyword://import?data=${siteLink.slice(siteLink.indexOf('#') + 1)}`
}

export function isLinkSendable(link: string): boolean {
  return link.length <= MAX_SENDABLE_LINK_LENGTH
}

function createSiteLink(fileText: string, siteUrl: string): string {
  // The final letter keeps link detectors from dropping a trailing - or _ as punctuation.
  return `${siteUrl}open/#v${LINK_VERSION}-${toBase64url(compressText(fileText))}z`
}
