import { isomorphicDecode } from '@exodus/bytes/encoding.js'

import type { UnsupportedFileType } from './types'

const HEAD_BYTE_COUNT = 4096

// Matched in order against the start of the file. A ZIP container starts with its entry names.
const FILE_SIGNATURES: [RegExp, UnsupportedFileType][] = [
  [/^%PDF-/, 'pdf'],
  [/^(?:\x89PNG|\xFF\xD8\xFF|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(?:hei[cx]|mif1|avif))/s, 'image'],
  [/^\{\\rtf/, 'document'],
  [/^PK\x03\x04.*(?:xl\/|opendocument\.spreadsheet)/s, 'spreadsheet'],
  [/^PK\x03\x04.*(?:word\/|opendocument\.text)/s, 'document'],
  [/^PK\x03\x04.*collection\.anki/s, 'ankiPackage'],
  [/^\s*(?:<!doctype html[^>]*>\s*<|<html[^>]*>\s*<)/i, 'webPage'],
]

// ZIP, the OLE container of older Office files, and JSON or XML from another app.
const CONTAINER_SIGNATURE = /^(?:PK\x03\x04|\xD0\xCF\x11\xE0|<\?xml |[[\s]*\{\s*"[^"]*"\s*:)/

const CONTAINER_EXTENSIONS: [RegExp, UnsupportedFileType][] = [
  [/\.(?:xls[xmb]?|ods|numbers)$/i, 'spreadsheet'],
  [/\.(?:docx?|odt|pages|pptx?)$/i, 'document'],
  [/\.(?:apkg|colpkg)$/i, 'ankiPackage'],
]

/** Names the type of a file that is not delimited text, so that the user gets the right advice. */
export function detectUnsupportedFileType(
  bytes: Uint8Array,
  fileName = '',
): UnsupportedFileType | undefined {
  const head = isomorphicDecode(bytes.subarray(0, HEAD_BYTE_COUNT))
  const fileType = findFileType(FILE_SIGNATURES, head)
  if (fileType || !CONTAINER_SIGNATURE.test(head)) return fileType
  return findFileType(CONTAINER_EXTENSIONS, fileName) ?? 'other'
}

function findFileType(
  patterns: [RegExp, UnsupportedFileType][],
  text: string,
): UnsupportedFileType | undefined {
  return patterns.find(([pattern]) => pattern.test(text))?.[1]
}
