import type { WordListContent } from '../word-list'

export const LIST_FILE_FORMAT = 'tallyword-list'
export const LIST_FILE_VERSION = 1

/** Returns the text of a `.twlist` file. Other fields, such as miss counts, are left out. */
export function serializeListFile(content: WordListContent): string {
  return JSON.stringify({
    format: LIST_FILE_FORMAT,
    version: LIST_FILE_VERSION,
    title: content.title,
    promptLang: content.promptLang,
    answerLang: content.answerLang,
    items: content.items.map(({ prompt, answer, languagePair }) => ({
      prompt,
      answer,
      languagePair,
    })),
  })
}
