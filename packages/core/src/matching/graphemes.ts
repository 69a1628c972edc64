import { normalizeStoredText } from '../word-list'
import { foldCharacters, normalizeAnswer, type MatchingRules } from './normalize'

// A base character with its marks, joiners, Thai and Lao AM and half-width voicing signs. After an
// Indic virama or a Khmer coeng, the next consonant is part of the same conjunct.
// Hermes has no Intl.Segmenter.
const GRAPHEME =
  /[^](?:[\u094D\u09CD\u0ACD\u0B4D\u0C4D\u0D4D\u17D2]\p{L}|\p{M}|[\u0E33\u0EB3\uFF9E\uFF9F\u200C]|\u200D)*/gu

export interface AnswerGrapheme {
  /** The grapheme as it is displayed. */
  text: string
  /** Its part of the normalised answer. Empty if matching ignores it. */
  normalizedText: string
}

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? []
}

/** Splits `answer` for display, and pairs each grapheme with the text that matching compares. */
export function splitAnswer(answer: string, rules: MatchingRules): AnswerGrapheme[] {
  const normalizedAnswer = normalizeAnswer(answer, rules)
  let offset = 0
  return splitGraphemes(normalizeStoredText(answer)).map((text) => {
    const foldedText = foldCharacters(text, rules)
    const normalizedText = normalizedAnswer.startsWith(foldedText, offset) ? foldedText : ''
    offset += normalizedText.length
    return { text, normalizedText }
  })
}
