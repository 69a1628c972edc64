import { fromBase64url } from '@exodus/bytes/base64.js'

import { decompressText } from '../encoding'
import { LINK_VERSION } from '../export/links'
import { TOO_MANY_BYTES } from './limits'
import type { ImportError } from './types'

const APP_LINK = /tallyword:\/\/\/?import\/?\?data=([\w-]*)/i
// Any host and base path. Mail filters such as Outlook's wrap a link and percent-encode it.
const SITE_LINK = /(?:\/open(?:\/|\/index\.html)?#|%2Fopen%2F%23)(v\d[\w-]*|v?)(?![\w-])/i
const PAYLOAD = /^v(\d+)-(?:([\w-]+)z)?/

export const INCOMPLETE_LINK: ImportError = { kind: 'error', code: 'incompleteLink' }

/** Returns the payload of the first Tallyword link in `text`. */
export function findLinkPayload(text: string): string | undefined {
  return (APP_LINK.exec(text) ?? SITE_LINK.exec(text))?.[1]
}

/** Returns the text of the list file or class test that `payload` carries. */
export function decodeLinkPayload(payload: string): string | ImportError {
  const [, version, data = ''] = PAYLOAD.exec(payload) ?? []
  if (Number(version) > LINK_VERSION) return { kind: 'error', code: 'unsupportedVersion' }
  try {
    const decompressed = decompressText(fromBase64url(data))
    if (decompressed.status === 'valid') return decompressed.text
    return decompressed.status === 'tooLarge' ? TOO_MANY_BYTES : INCOMPLETE_LINK
  } catch {
    return INCOMPLETE_LINK
  }
}
