import { deflateSync, inflateSync } from 'node:zlib'

import { compressText, decompressText, MAX_INPUT_BYTE_COUNT } from './compression'

test('writes a stream that node:zlib reads', () => {
  expect(inflateSync(compressText('bjørn 犬 🐕')).toString()).toBe('bjørn 犬 🐕')
})

test('reads a stream that node:zlib wrote', () => {
  expect(decompressText(deflateSync('bjørn 犬 🐕'))).toEqual({
    status: 'valid',
    text: 'bjørn 犬 🐕',
  })
})

test.each([
  [MAX_INPUT_BYTE_COUNT, 'valid'],
  [MAX_INPUT_BYTE_COUNT + 1, 'tooLarge'],
])('reports %d bytes of output as %s', (byteCount, expectedStatus) => {
  expect(decompressText(deflateSync('a'.repeat(byteCount))).status).toBe(expectedStatus)
})

test.each([
  ['no bytes', new Uint8Array()],
  ['bytes that are not a zlib stream', Buffer.from('hund;dog')],
  ['a truncated stream', deflateSync('hund;dog').subarray(0, -1)],
  ['output that is not UTF-8', deflateSync(Buffer.from([0xff]))],
])('reports %s as damaged', (_description, bytes) => {
  expect(decompressText(bytes)).toEqual({ status: 'damaged' })
})
