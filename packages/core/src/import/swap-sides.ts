import { reverseLanguagePair } from '../word-list'
import type { ImportedWordList, TextLayout } from './types'

/** Returns `wordList` with prompts and answers exchanged, and their languages and columns too. */
export function swapSides(wordList: ImportedWordList): ImportedWordList {
  const { languagePair, items, textDetails } = wordList
  return {
    ...wordList,
    languagePair: languagePair && reverseLanguagePair(languagePair),
    items: items.map((item) => ({
      prompt: item.answer,
      answer: item.prompt,
      languagePair: item.languagePair && reverseLanguagePair(item.languagePair),
    })),
    textDetails: textDetails && { ...textDetails, layout: swapColumns(textDetails.layout) },
  }
}

export function swapColumns(layout: TextLayout): TextLayout {
  return {
    ...layout,
    promptColumnIndex: layout.answerColumnIndex,
    answerColumnIndex: layout.promptColumnIndex,
  }
}
