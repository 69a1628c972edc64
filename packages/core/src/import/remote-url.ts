import { DELIMITERS } from './text/delimiters'
import type { ImportedWordList } from './types'

// Stands apart from the text before it, and excludes the punctuation of a sentence around it.
const HTTPS_URL = /(?<![^\s<("'“:])https:\/\/[\p{L}\d](?:[^\s<>"]{0,2000}[^\s<>".,;:!?)'”])/giu

const TABLE_DELIMITERS: string[] = [DELIMITERS.tab, DELIMITERS.semicolon]
const PROSE_DELIMITERS: string[] = [DELIMITERS.comma, DELIMITERS.colon]

/** Returns the https address in `text`, unless `wordList` (its pairs) is the likelier reading. */
export function findRemoteUrl(text: string, wordList: ImportedWordList): string | undefined {
  const [match] = text.includes('://') ? text.matchAll(HTTPS_URL) : []
  return match && isMessage(wordList) && URL.canParse(match[0]) ? match[0] : undefined
}

/** In a message, punctuation makes a few accidental pairs: `Best wishes, Anna`. */
function isMessage({ items, skippedLines, textDetails }: ImportedWordList): boolean {
  const { delimiter = '', firstLineRole } = textDetails?.layout ?? {}
  if (TABLE_DELIMITERS.includes(delimiter)) return items.length === 0

  const pairCount = items.filter(({ prompt, answer }) => !(prompt + answer).includes('://')).length
  const otherLineCount = skippedLines.length + (firstLineRole === 'title' ? 1 : 0)
  return pairCount <= (PROSE_DELIMITERS.includes(delimiter) ? otherLineCount : 0)
}
