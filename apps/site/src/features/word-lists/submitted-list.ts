import { type ImportResult, parseListFile, type WordListContent } from '@tallyword/core'

/** Returns null unless `parsed` is a word list with languages, as a list file or link gives. */
export function getListContent(parsed: ImportResult): WordListContent | null {
  if (parsed.kind !== 'wordList' || !parsed.languagePair) return null
  return { title: parsed.title, ...parsed.languagePair, items: parsed.items }
}

/** Throws an error that names `filePath` if `text` is not a valid list file. */
export function parseSubmittedList(filePath: string, text: string): WordListContent {
  const parsed = parseListFile(text)
  const content = getListContent(parsed)
  if (content) return content
  const code = parsed.kind === 'error' ? parsed.code : 'missingLanguages'
  throw new Error(`${filePath} is not a valid list file (code: ${code})`)
}
