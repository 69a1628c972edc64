import { diffArrays } from 'diff'

import { findMinorDifference, type AnswerComparison } from './compare'
import { splitAnswer, splitGraphemes, type AnswerGrapheme } from './graphemes'

export interface DiffSegment {
  text: string
  isDifferent: boolean
}

export interface AnswerDiff {
  /** The expected answer. Letters that the given answer lacks are marked. */
  expectedSegments: DiffSegment[]
  /** The given answer. Letters that the expected answer lacks are marked. */
  givenSegments: DiffSegment[]
}

/** One compared letter. A displayed grapheme has none if it is ignored, and two if ß is ss. */
interface DiffToken {
  normalizedText: string
  grapheme: AnswerGrapheme
}

/** Two answers are unrelated if more than this fraction of their letters differs. */
const MAX_DIFFERENT_FRACTION = 0.5

/** Marks the letters that make the answer wrong. Unrelated answers get no marks. */
export function diffAnswers(comparison: AnswerComparison): AnswerDiff {
  const givenGraphemes = splitAnswer(comparison.givenAnswer, comparison)
  const expectedGraphemes = splitAnswer(comparison.expectedAnswer, comparison)
  const givenTokens = givenGraphemes.flatMap(createTokens)
  const expectedTokens = expectedGraphemes.flatMap(createTokens)

  const maxFraction = findMinorDifference(comparison) ? 1 : MAX_DIFFERENT_FRACTION
  const isRelated = diffLetters(givenTokens, expectedTokens, maxFraction) !== undefined
  const differentTokens = isRelated ? diffWords(givenTokens, expectedTokens, maxFraction) : []
  const differentGraphemes = new Set(differentTokens.map((token) => token.grapheme))

  return {
    expectedSegments: joinSegments(expectedGraphemes, differentGraphemes),
    givenSegments: joinSegments(givenGraphemes, differentGraphemes),
  }
}

/** Returns the tokens that only one side has, or undefined if they exceed `maxFraction`. */
function diffLetters(
  given: DiffToken[],
  expected: DiffToken[],
  maxFraction: number,
): DiffToken[] | undefined {
  const changes = diffArrays(given, expected, {
    comparator: (left, right) => left.normalizedText === right.normalizedText,
    maxEditLength: Math.floor((given.length + expected.length) * maxFraction),
  })
  return changes?.flatMap((change) => (change.added || change.removed ? change.value : []))
}

/** Aligns equal words first, so that a missing word is not matched to its neighbours' letters. */
function diffWords(given: DiffToken[], expected: DiffToken[], maxFraction: number): DiffToken[] {
  const changes = diffArrays(splitWords(given), splitWords(expected), {
    comparator: (left, right) => joinWord(left) === joinWord(right),
  })
  // A replacement is a removal that is directly followed by an addition.
  return changes.flatMap((change, index) => {
    const nextChange = changes[index + 1]
    if (change.removed && nextChange?.added) {
      const removedTokens = flattenWords(change.value)
      const addedTokens = flattenWords(nextChange.value)
      return (
        diffLetters(removedTokens, addedTokens, maxFraction) ?? [...removedTokens, ...addedTokens]
      )
    }
    const isInsertion = change.added && !changes[index - 1]?.removed
    return change.removed || isInsertion ? flattenWords(change.value) : []
  })
}

/** Each word keeps the space that follows it. */
function splitWords(tokens: readonly DiffToken[]): DiffToken[][] {
  const words: DiffToken[][] = [[]]
  for (const token of tokens) {
    words.at(-1)?.push(token)
    if (token.normalizedText === ' ') words.push([])
  }
  return words
}

function joinWord(word: readonly DiffToken[]): string {
  return word.reduce((text, token) => text + token.normalizedText, '').trimEnd()
}

/** Returns the tokens of `words` without the space after the last. */
function flattenWords(words: readonly DiffToken[][]): DiffToken[] {
  const tokens = words.flat()
  return tokens.at(-1)?.normalizedText === ' ' ? tokens.slice(0, -1) : tokens
}

function createTokens(grapheme: AnswerGrapheme): DiffToken[] {
  return splitGraphemes(grapheme.normalizedText).map((normalizedText) => ({
    normalizedText,
    grapheme,
  }))
}

function joinSegments(
  graphemes: readonly AnswerGrapheme[],
  differentGraphemes: ReadonlySet<AnswerGrapheme>,
): DiffSegment[] {
  const segments: DiffSegment[] = []
  for (const grapheme of graphemes) {
    const isDifferent = differentGraphemes.has(grapheme)
    const lastSegment = segments.at(-1)
    if (lastSegment?.isDifferent === isDifferent) lastSegment.text += grapheme.text
    else segments.push({ text: grapheme.text, isDifferent })
  }
  return segments
}
