import { foldForSearch, getItemLanguagePair, type LanguagePair, type WordPair } from '../word-list'
import { splitAnswer, type AnswerGrapheme } from './graphemes'
import type { MatchingRules } from './normalize'
import type { MatchingOptions } from './options'

/** Describes the expected answer, and no other answer to the same prompt. */
export interface AnswerHint {
  /** Empty only where the first and the last letter together would be the whole answer. */
  prefix: string
  lastLetter?: string
  letterCount?: number
}

/** Returns null if the prompt of `pair` has only one answer. */
export type GetAnswerHint = (pair: WordPair) => AnswerHint | null

interface HintPattern {
  prefixLength: number
  hasLastLetter?: boolean
  hasLetterCount?: boolean
}

/** A prefix alone is used as the hint if it hides at least this many letters. */
const MIN_HIDDEN_LETTER_COUNT = 2

/** Indexes `pairs` by prompt once, so that a lookup reads only the pairs that share its prompt. */
export function createHintLookup(
  pairs: readonly WordPair[],
  listLanguages: LanguagePair,
  matchingOptions: MatchingOptions,
): GetAnswerHint {
  // The answer language is shown beside the prompt, so it already tells two questions apart.
  function getQuestionKey(pair: WordPair): string {
    return `${getItemLanguagePair(pair, listLanguages).answerLang} ${foldForSearch(pair.prompt)}`
  }

  const answersByQuestion = new Map<string, Set<string>>()
  for (const pair of pairs) {
    const questionKey = getQuestionKey(pair)
    const answers = answersByQuestion.get(questionKey) ?? new Set()
    answersByQuestion.set(questionKey, answers.add(pair.answer))
  }

  return (pair) => {
    const answers = answersByQuestion.get(getQuestionKey(pair))
    if (!answers || answers.size === 1) return null
    const { answerLang } = getItemLanguagePair(pair, listLanguages)
    return buildHint(pair.answer, [...answers], { answerLang, matchingOptions })
  }
}

function buildHint(answer: string, allAnswers: string[], rules: MatchingRules): AnswerHint | null {
  const expected = splitAnswer(answer, rules)
  const others = allAnswers
    .map((otherAnswer) => splitAnswer(otherAnswer, rules))
    .filter((other) => joinNormalizedText(other) !== joinNormalizedText(expected))
  if (others.length === 0) return null

  const letters = getLetters(expected)
  const pattern = listPatterns(letters.length).find((candidate) =>
    others.every((other) => !matchesPattern(other, expected, candidate)),
  ) ?? { prefixLength: letters.length, hasLetterCount: true }

  return {
    prefix: getPrefix(expected, pattern.prefixLength)
      .map((grapheme) => grapheme.text)
      .join(''),
    lastLetter: pattern.hasLastLetter ? letters.at(-1)?.text : undefined,
    letterCount: pattern.hasLetterCount ? letters.length : undefined,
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

/** Returns whether the hint that `pattern` takes from `expected` is also true of `other`. */
function matchesPattern(
  other: AnswerGrapheme[],
  expected: AnswerGrapheme[],
  pattern: HintPattern,
): boolean {
  const otherLetters = getLetters(other)
  const expectedLetters = getLetters(expected)
  const isLastLetterEqual =
    otherLetters.at(-1)?.normalizedText === expectedLetters.at(-1)?.normalizedText
  if (pattern.hasLastLetter && !isLastLetterEqual) return false
  if (pattern.hasLetterCount && otherLetters.length !== expectedLetters.length) return false
  const prefix = getPrefix(expected, pattern.prefixLength)
  return joinNormalizedText(other).startsWith(joinNormalizedText(prefix))
}

function getLetters(graphemes: AnswerGrapheme[]): AnswerGrapheme[] {
  return graphemes.filter((grapheme) => grapheme.normalizedText.trim() !== '')
}

/** Returns the first `letterCount` letters with the spaces and punctuation before each. */
function getPrefix(graphemes: AnswerGrapheme[], letterCount: number): AnswerGrapheme[] {
  const lastLetter = getLetters(graphemes)[letterCount - 1]
  return lastLetter ? graphemes.slice(0, graphemes.indexOf(lastLetter) + 1) : []
}

function joinNormalizedText(graphemes: AnswerGrapheme[]): string {
  return graphemes.map((grapheme) => grapheme.normalizedText).join('')
}
