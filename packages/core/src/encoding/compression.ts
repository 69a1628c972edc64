import { utf8toString } from '@exodus/bytes/utf8.js'
import { deflate, Inflate } from 'pako'

/** The limit on any input, before and after decompression. */
export const MAX_INPUT_BYTE_COUNT = 5 * 1024 * 1024

type DecompressedText = { status: 'valid'; text: string } | { status: 'damaged' | 'tooLarge' }

/** Throws as soon as the output passes the limit, so a small input cannot exhaust memory. */
class BoundedInflate extends Inflate {
  private outputByteCount = 0

  get isOverLimit(): boolean {
    return this.outputByteCount > MAX_INPUT_BYTE_COUNT
  }

  override onData(chunk: Uint8Array<ArrayBuffer>): void {
    this.outputByteCount += chunk.length
    if (this.isOverLimit) throw new Error(`Inflated data exceeds ${MAX_INPUT_BYTE_COUNT} bytes`)
    super.onData(chunk)
  }
}

/** Returns `text` as UTF-8 in a zlib stream, whose Adler-32 checksum reveals corruption. */
export function compressText(text: string): Uint8Array {
  return deflate(text)
}

export function decompressText(bytes: Uint8Array): DecompressedText {
  const inflate = new BoundedInflate()
  try {
    const isComplete = inflate.push(bytes, true)
    if (!isComplete) return { status: 'damaged' }
    return { status: 'valid', text: utf8toString(inflate.result) }
  } catch {
    return { status: inflate.isOverLimit ? 'tooLarge' : 'damaged' }
  }
}
