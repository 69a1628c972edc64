export type FileFormat = 'eml' | 'mbox' | 'msg' | 'zip' | 'text'

const SAMPLE_BYTE_COUNT = 16_384
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0'
const ZIP_SIGNATURE = 'PK\x03\x04'
const MBOX_SEPARATOR = /^From \S+ .*\d\d:\d\d/
const HEADER_FIELD = /^[\w-]+:/
// Text copied from a mail client can start with From: and Subject:, but has none of these fields.
const TRANSPORT_HEADER_FIELD = /^(content-type|message-id|mime-version|received):/im

export function detectFileFormat(bytes: Uint8Array): FileFormat {
  const sample = new TextDecoder('latin1').decode(bytes.subarray(0, SAMPLE_BYTE_COUNT))
  if (sample.startsWith(COMPOUND_FILE_SIGNATURE)) return 'msg'
  if (sample.startsWith(ZIP_SIGNATURE)) return 'zip'
  if (MBOX_SEPARATOR.test(sample)) return 'mbox'
  if (HEADER_FIELD.test(sample) && TRANSPORT_HEADER_FIELD.test(sample)) return 'eml'
  return 'text'
}
