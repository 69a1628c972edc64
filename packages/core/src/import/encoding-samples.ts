import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding.js'

import { createExcerpt } from './text/excerpt'
import type { EncodingSample } from './types'

/** What spreadsheets save as plain CSV in each region, Western European first. */
const OFFERED_ENCODINGS = [
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1254',
  'windows-1257',
  'windows-1253',
  'windows-1255',
  'windows-1256',
  'shift_jis',
  'gb18030',
  'euc-kr',
  'utf-8',
] as const

export type OfferedEncoding = (typeof OFFERED_ENCODINGS)[number]

// A non-ASCII byte with the text around it on its line.
const SAMPLE = /[ -~\t]{0,20}[^\0-\x7F][^\r\n]{0,80}/g
const NON_ASCII_CHARACTER = /[^\0-\x7F]/g
const SEARCH_BYTE_COUNT = 10_000

/** Decodes one line of `bytes` in each offered encoding that gives a different text. */
export function createEncodingSamples(bytes: Uint8Array): EncodingSample[] {
  const sampleBytes = findSampleBytes(bytes)
  const samples = OFFERED_ENCODINGS.map((encoding) => ({
    encoding,
    text: createExcerpt(legacyHookDecode(sampleBytes, encoding)),
  }))
  return samples.filter((sample) => sample === samples.find(({ text }) => text === sample.text))
}

/** Prefers the line with the most distinct non-ASCII bytes, where encodings differ the most. */
function findSampleBytes(bytes: Uint8Array): Uint8Array {
  const firstIndex = bytes.findIndex((byte) => byte > 0x7f)
  const searchBytes = bytes.subarray(Math.max(0, firstIndex - 20), firstIndex + SEARCH_BYTE_COUNT)
  const [match] = [...isomorphicDecode(searchBytes).matchAll(SAMPLE)].sort(
    (first, second) => countDistinctNonAscii(second[0]) - countDistinctNonAscii(first[0]),
  )
  return match ? searchBytes.subarray(match.index, match.index + match[0].length) : searchBytes
}

function countDistinctNonAscii(text: string): number {
  return new Set(text.match(NON_ASCII_CHARACTER)).size
}
