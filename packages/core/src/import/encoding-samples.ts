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
const SEARCH_BYTE_COUNT = 5000

/** Returns one line of `bytes` in several encodings: the line on which they differ the most. */
export function createEncodingSamples(bytes: Uint8Array): EncodingSample[] {
  const firstIndex = bytes.findIndex((byte) => byte > 0x7f)
  const searchBytes = bytes.subarray(Math.max(0, firstIndex - 20), firstIndex + SEARCH_BYTE_COUNT)
  const [samples = []] = [...isomorphicDecode(searchBytes).matchAll(SAMPLE)]
    .map(({ 0: line, index }) => decodeLine(searchBytes.subarray(index, index + line.length)))
    .sort((first, second) => scoreSamples(second) - scoreSamples(first))
  return samples
}

/** Telling an encoding apart is worth more than telling apart all those after it. */
function scoreSamples(samples: EncodingSample[]): number {
  return samples.reduce(
    (score, { encoding }) => score + 2 ** -OFFERED_ENCODINGS.indexOf(encoding),
    0,
  )
}

/** Of the encodings that give the same text, only the first is returned. */
function decodeLine(lineBytes: Uint8Array): EncodingSample[] {
  const samples = OFFERED_ENCODINGS.map((encoding) => ({
    encoding,
    text: createExcerpt(legacyHookDecode(lineBytes, encoding)),
  }))
  return samples.filter((sample) => sample === samples.find(({ text }) => text === sample.text))
}
