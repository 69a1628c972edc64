import { toHex } from '@exodus/bytes/hex.js'

export type GetRandomBytes = (byteCount: number) => Uint8Array

const ID_BYTE_COUNT = 16

/** Tests and attempts leave the device, so their ids must be unique across devices. */
export function createRandomId(getRandomBytes: GetRandomBytes): string {
  return toHex(getRandomBytes(ID_BYTE_COUNT))
}
