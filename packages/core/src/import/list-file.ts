import { z } from 'zod'

import { LIST_FILE_FORMAT, LIST_FILE_VERSION } from '../export/list-file'
import { wordListDetailsSchema, wordPairSchema } from '../word-list'
import { MAX_IMPORT_ITEM_COUNT, TOO_MANY_ITEMS } from './limits'
import type { ImportedWordList, ImportError } from './types'

const FORMAT_PROPERTY = new RegExp(`"format"\\s*:\\s*"${LIST_FILE_FORMAT}"`)

// What every version has, so that a newer file is told apart from a damaged one.
const envelopeSchema = z.object({
  format: z.literal(LIST_FILE_FORMAT),
  version: z.int().min(1),
  items: z.array(z.unknown()).catch([]),
})

const contentSchema = wordListDetailsSchema.extend({ items: z.array(wordPairSchema) })

export function containsListFile(text: string): boolean {
  return FORMAT_PROPERTY.test(text)
}

/** Reads a `.twlist` file. Text around its outer braces is ignored. */
export function parseListFile(text: string): ImportedWordList | ImportError {
  try {
    return readListFile(JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1)))
  } catch {
    return { kind: 'error', code: 'damagedListFile' }
  }
}

function readListFile(json: unknown): ImportedWordList | ImportError {
  const envelope = envelopeSchema.parse(json)
  if (envelope.version > LIST_FILE_VERSION) return { kind: 'error', code: 'unsupportedVersion' }
  if (envelope.items.length > MAX_IMPORT_ITEM_COUNT) return TOO_MANY_ITEMS

  const { title, items, ...languagePair } = contentSchema.parse(json)
  if (items.length === 0) return { kind: 'error', code: 'noWordsFound' }
  return { kind: 'wordList', title, languagePair, items, skippedLines: [] }
}
