import { splitAnswer, type AnswerGrapheme } from './graphemes'
import type { MatchingRules } from './normalize'

/** Describes the expected answer, and no other answer to the same prompt. */
export interface AnswerHint {
  /** Empty only where the first and the last letter together would be the whole answer. */
  prefix: string
  lastLetter?: string
  letterCount?: number
}

export interface AnalyzedAnswer {
  normalizedText: string
  graphemes: AnswerGrapheme[]
  /** The graphemes without spaces and ignored punctuation. */
  letters: AnswerGrapheme[]
}

interface HintPattern {
  prefixLength: number
  hasLastLetter?: boolean
  hasLetterCount?: boolean
}

/** A prefix alone is preferred as long as it hides at least this many letters. */
const MIN_HIDDEN_LETTER_COUNT = 2

export function analyzeAnswer(answer: string, rules: MatchingRules): AnalyzedAnswer {
  const graphemes = splitAnswer(answer, rules)
  return {
    normalizedText: joinGraphemes(graphemes).normalizedText,
    graphemes,
    letters: graphemes.filter((grapheme) => grapheme.normalizedText.trim() !== ''),
  }
}

/** Returns null if every one of `answers` matches `expected`. */
export function buildHint(
  expected: AnalyzedAnswer,
  answers: readonly AnalyzedAnswer[],
): AnswerHint | null {
  const others = answers.filter((answer) => answer.normalizedText !== expected.normalizedText)
  if (others.length === 0) return null

  const letterCount = expected.letters.length
  const wholeAnswer: HintPattern = { prefixLength: letterCount, hasLetterCount: true }
  const pattern =
    listPatterns(letterCount).find((candidate) => isUnique(candidate, expected, others)) ??
    wholeAnswer
  return {
    prefix: getPrefix(expected, pattern.prefixLength).text,
    lastLetter: pattern.hasLastLetter ? expected.letters.at(-1)?.text : undefined,
    letterCount: pattern.hasLetterCount ? letterCount : undefined,
  }
}

/** Returns the patterns that hide at least one of `letterCount` letters, preferred first. */
function listPatterns(letterCount: number): HintPattern[] {
  const patterns: HintPattern[] = []
  for (let length = 1; length <= letterCount - MIN_HIDDEN_LETTER_COUNT; length += 1) {
    patterns.push({ prefixLength: length })
  }
  for (let length = 1; length < letterCount; length += 1) {
    const withLastLetter = { prefixLength: Math.min(length, letterCount - 2), hasLastLetter: true }
    patterns.push(
      { prefixLength: length },
      { prefixLength: length, hasLetterCount: true },
      withLastLetter,
      { ...withLastLetter, hasLetterCount: true },
    )
  }
  return patterns
}

/** Returns whether the hint that `pattern` takes from `expected` is true of none of `others`. */
function isUnique(
  pattern: HintPattern,
  expected: AnalyzedAnswer,
  others: readonly AnalyzedAnswer[],
): boolean {
  const prefix = getPrefix(expected, pattern.prefixLength).normalizedText
  const lastLetter = expected.letters.at(-1)?.normalizedText
  return !others.some(
    ({ normalizedText, letters }) =>
      normalizedText.startsWith(prefix) &&
      (!pattern.hasLastLetter || letters.at(-1)?.normalizedText === lastLetter) &&
      (!pattern.hasLetterCount || letters.length === expected.letters.length),
  )
}

/** Returns the first `letterCount` letters with the spaces and punctuation before each. */
function getPrefix({ graphemes, letters }: AnalyzedAnswer, letterCount: number): AnswerGrapheme {
  const lastLetter = letters[letterCount - 1]
  return joinGraphemes(lastLetter ? graphemes.slice(0, graphemes.indexOf(lastLetter) + 1) : [])
}

function joinGraphemes(graphemes: readonly AnswerGrapheme[]): AnswerGrapheme {
  return {
    text: graphemes.map((grapheme) => grapheme.text).join(''),
    normalizedText: graphemes.map((grapheme) => grapheme.normalizedText).join(''),
  }
}
