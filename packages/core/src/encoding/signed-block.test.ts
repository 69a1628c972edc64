import { inflateSync } from 'node:zlib'
import { z } from 'zod'

import { digestSha256 } from '../../test'
import { MAX_INPUT_BYTE_COUNT } from './compression'
import { decodeSignedBlocks, encodeSignedBlock } from './signed-block'

const FORMAT = { label: 'SAMPLE DATA', version: 1, payloadSchema: z.string() }
const PAYLOAD = 'A payload that is long enough to fill more than one line of base64.'

const encodePayload = (payload) => encodeSignedBlock(payload, FORMAT, digestSha256)
const decodeText = (text) => decodeSignedBlocks(text, FORMAT, digestSha256)

test('writes lines of base64 between markers that carry the label and the version', async () => {
  expect(await encodePayload(PAYLOAD)).toMatch(
    /^-----BEGIN TALLYWORD SAMPLE DATA V1-----\n([A-Za-z\d+/=]{1,64}\n){2,}-----END TALLYWORD SAMPLE DATA V1-----$/,
  )
})

test('obfuscates the compressed payload', async () => {
  const base64 = (await encodePayload(PAYLOAD)).split('\n').slice(1, -1).join('')

  expect(() => inflateSync(Buffer.from(base64, 'base64').subarray(32))).toThrow()
})

test.each([
  ['no change', (text) => text],
  ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['rewrapping', (text) => text.replace(/.{17}/g, '$&\n')],
  ['removed line breaks', (text) => text.replaceAll('\n', '')],
  ['nested quoting', (text) => text.replace(/^/gm, '> > ')],
  ['quoting, then joined lines', (text) => text.replace(/^/gm, '> ').replaceAll('\n', ' ')],
  ['no-break spaces', (text) => text.replaceAll(' ', '\u00A0')],
  ['zero-width spaces', (text) => text.replace(/.{30}/g, '$&\u200B')],
  ['a banner and a footer', (text) => `-----Original Message-----\n${text}\n-- \nMs Berg`],
])('decodes a block after %s', async (_description, changeText) => {
  const text = changeText(await encodePayload(PAYLOAD))

  expect(await decodeText(text)).toEqual([{ status: 'valid', payload: PAYLOAD }])
})

test('decodes several blocks in order, past a truncated one', async () => {
  const [first, second, third] = await Promise.all(['first', 'second', 'third'].map(encodePayload))

  expect(await decodeText(first + second.slice(0, 60) + third)).toEqual([
    { status: 'valid', payload: 'first' },
    { status: 'damaged' },
    { status: 'valid', payload: 'third' },
  ])
})

test('ignores a block with another label', async () => {
  const text = await encodeSignedBlock(PAYLOAD, { ...FORMAT, label: 'SAMPLE' }, digestSha256)

  expect(await decodeText(text)).toEqual([])
})

test('reports a relabelled block as damaged', async () => {
  const text = await encodeSignedBlock(PAYLOAD, { ...FORMAT, label: 'OTHER' }, digestSha256)

  expect(await decodeText(text.replaceAll(' OTHER ', ' SAMPLE DATA '))).toEqual([
    { status: 'damaged' },
  ])
})

test.each([
  [0, 'damaged'],
  [2, 'unsupportedVersion'],
])('reports version %d in both markers as %s', async (version, status) => {
  const text = (await encodePayload(PAYLOAD)).replaceAll(' V1-', ` V${version}-`)

  expect(await decodeText(text)).toEqual([{ status }])
})

test('reports a signed payload that fails payloadSchema as damaged', async () => {
  expect(await decodeText(await encodePayload(42))).toEqual([{ status: 'damaged' }])
})

test('reports a payload over the size limit as tooLarge', async () => {
  const text = await encodePayload('a'.repeat(MAX_INPUT_BYTE_COUNT))

  expect(await decodeText(text)).toEqual([{ status: 'tooLarge' }])
})
