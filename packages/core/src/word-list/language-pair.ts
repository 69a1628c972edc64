import type { LanguagePair, WordPair } from './types'

/** Returns the item's own languages if it has them, otherwise those of `list`. */
export function getItemLanguagePair(item: WordPair, list: LanguagePair): LanguagePair {
  return item.languagePair ?? { promptLang: list.promptLang, answerLang: list.answerLang }
}

export function reverseLanguagePair({ promptLang, answerLang }: LanguagePair): LanguagePair {
  return { promptLang: answerLang, answerLang: promptLang }
}
