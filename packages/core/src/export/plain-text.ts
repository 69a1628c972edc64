import Papa from 'papaparse'

import { parseText } from '../import/text/parse-text'
import type { WordListContent } from '../word-list'

const CSV_OPTIONS = { delimiter: ';', newline: '\n' }
const COLUMN_NAMES = ['prompt', 'answer']

/**
 * Returns a title line and one `prompt;answer` line for each item. If import would misread that,
 * as it would a first pair of `front;back`, the text has column names and every cell is quoted.
 */
export function serializePlainText(content: WordListContent): string {
  const rows = content.items.map(({ prompt, answer }) => [prompt, answer])
  const text = Papa.unparse([[content.title], ...rows], CSV_OPTIONS)
  if (importsUnchanged(text, content)) return text
  return Papa.unparse([[content.title, ''], COLUMN_NAMES, ...rows], {
    ...CSV_OPTIONS,
    quotes: true,
  })
}

function importsUnchanged(text: string, { title, items }: WordListContent): boolean {
  const imported = parseText({ text })
  if (imported.kind === 'error' || imported.title !== title) return false
  return items.every(({ prompt, answer }, index) => {
    const importedItem = imported.items[index]
    return importedItem?.prompt === prompt && importedItem.answer === answer
  })
}
