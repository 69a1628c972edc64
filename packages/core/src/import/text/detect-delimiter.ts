import { DELIMITERS } from './delimiters'
import type { Line } from './lines'
import { findCommonWidth, hasPair, splitRows } from './rows'

const SAMPLE_LINE_COUNT = 100
const SAMPLE_LINE_LENGTH = 2000

// Scores this close to the best count as a tie, so that a few faulty rows decide nothing.
const TIE_RATIO = 0.9

// A tab beside another delimiter only aligns the columns, as in `dog<tab>= hund`.
const ALIGNMENT_TAB = /(?:[;:=,|]|\s[-–—]) ?\t|\t(?:[;:=|]|[-–—])\s/

export function sampleLines(lines: Line[]): Line[] {
  return lines
    .slice(0, SAMPLE_LINE_COUNT)
    .map(({ lineNumber, text }) => ({ lineNumber, text: text.slice(0, SAMPLE_LINE_LENGTH) }))
}

/** Returns the delimiter that splits `lines` most consistently, if any splits a line. */
export function detectDelimiter(lines: Line[]): string | undefined {
  const sample = sampleLines(lines)
  const candidates = Object.values(DELIMITERS).map((delimiter) => ({
    delimiter,
    score: scoreDelimiter(sample, delimiter),
  }))
  const bestScore = Math.max(...candidates.map(({ score }) => score))
  return candidates.find(({ score }) => score > 0 && score >= bestScore * TIE_RATIO)?.delimiter
}

/** Gives one point for each row that is split, and another if it has the most common width. */
function scoreDelimiter(lines: Line[], delimiter: string): number {
  const rows = splitRows(lines, delimiter).filter(hasPair)
  const hasOnlyAlignmentTabs =
    delimiter === DELIMITERS.tab && rows.every(({ text }) => ALIGNMENT_TAB.test(text))
  return hasOnlyAlignmentTabs ? 0 : rows.length + findCommonWidth(rows).rowCount
}
