import { fromHex } from '@exodus/bytes/hex.js'

import type { DigestSha256 } from './digest'
import { computeHmac } from './hmac'

/**
 * Ships in the app and the site, so it is not a secret: a signature reveals an edit but does not
 * prove authorship. Changing the key invalidates every existing class test and result e-mail.
 */
export const APP_KEY = fromHex('f1722a8d056a41c2a3d2a3395bb21b57eba4405a62301a67e5a699912c5f755a')

export const SIGNATURE_BYTE_COUNT = 32

export function signBytes(bytes: Uint8Array, digestSha256: DigestSha256): Promise<Uint8Array> {
  return computeHmac(APP_KEY, bytes, digestSha256)
}
