import { toBase64 } from '@exodus/bytes/base64.js'

export function encodeBase64(text: string): string {
  return toBase64(new TextEncoder().encode(text))
}
