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
  const changes = diffArrays(givenTokens, expectedTokens, {
    comparator: (given, expected) => given.normalizedText === expected.normalizedText,
    maxEditLength: Math.floor((givenTokens.length + expectedTokens.length) * maxFraction),
  })
  const differentGraphemes = new Set(
    (changes ?? [])
      .filter((change) => change.added || change.removed)
      .flatMap((change) => change.value.map((token) => token.grapheme)),
  )

  return {
    expectedSegments: joinSegments(expectedGraphemes, differentGraphemes),
    givenSegments: joinSegments(givenGraphemes, differentGraphemes),
  }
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
