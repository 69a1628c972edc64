import { DELIMITERS } from './delimiters'
import { isHeaderRow } from './header'
import type { Line } from './lines'
import { findCommonWidth, hasPair, type Row, splitRows } from './rows'

const SAMPLE_LINE_COUNT = 50
const SAMPLE_LINE_LENGTH = 2000

// Scores this close to the best count as a tie, so that a few faulty rows decide nothing.
const TIE_RATIO = 0.9

const QUOTED_TEXT = /"[^"]*"/g
const WEB_ADDRESS = /https?:\/\/[^\s;,|?]*(?:\?[^\s;]*)?/gi
// A tab beside another delimiter only aligns the columns, as in `dog<tab>= hund`.
const ALIGNMENT_TAB = /(?:[;:=,|]|\s[-–—]) ?\t|\t[;:=|–—-]\s/
// A repeated or spaced symbol (Quizlet takes any), aligning spaces, or a hyphen without spaces.
const IMPROVISED_DELIMITER = /([/#*@~$%+])\1+| [/~>#] |(?<=\S) {2}|[-–—]/g

export function sampleLines(lines: Line[]): Line[] {
  return lines
    .slice(0, SAMPLE_LINE_COUNT)
    .map(({ lineNumber, text }) => ({ lineNumber, text: text.slice(0, SAMPLE_LINE_LENGTH) }))
}

/** Returns the delimiter that splits `lines` most consistently, if any splits a line. */
export function detectDelimiter(lines: Line[]): string | undefined {
  const sample = sampleLines(lines)
  const headerDelimiter = Object.values(DELIMITERS).find((delimiter) => {
    const [firstRow, secondRow] = splitRows(sample.slice(0, 2), delimiter)
    return firstRow && isHeaderRow(firstRow) && firstRow.cells.length === secondRow?.cells.length
  })
  return headerDelimiter ?? findBestDelimiter(sample.map(maskLiteralText))
}

/** Hides the parts of a line in which no character is a delimiter. */
function maskLiteralText({ lineNumber, text }: Line): Line {
  return { lineNumber, text: text.replace(QUOTED_TEXT, '_').replace(WEB_ADDRESS, '_') }
}

function findBestDelimiter(lines: Line[]): string | undefined {
  const candidates = [...Object.values(DELIMITERS), ...findImprovisedDelimiters(lines)].map(
    (delimiter) => ({ delimiter, score: scoreDelimiter(lines, delimiter) }),
  )
  const bestScore = Math.max(...candidates.map(({ score }) => score))
  return candidates.find(({ score }) => score > 0 && score >= bestScore * TIE_RATIO)?.delimiter
}

/** Returns those in the middle line that split most lines into exactly two cells. */
function findImprovisedDelimiters(lines: Line[]): string[] {
  const middleLine = lines[Math.floor(lines.length / 2)]
  return [...new Set(middleLine?.text.match(IMPROVISED_DELIMITER))].filter((delimiter) => {
    const { width, rowCount } = findCommonWidth(splitRows(lines, delimiter).filter(hasPair))
    return width === 2 && rowCount >= 2 && rowCount > lines.length / 2
  })
}

/** Gives one point for each row that is split, and another if it has the most common width. */
function scoreDelimiter(lines: Line[], delimiter: string): number {
  const rows = splitRows(lines, delimiter).filter(hasPair)
  if (delimiter === DELIMITERS.tab && rows.every(({ text }) => ALIGNMENT_TAB.test(text))) return 0
  // Leaving a title unsplit is as consistent as splitting it.
  const isFirstLineUnsplit = rows.length >= 2 && rows[0]?.lineNumber !== lines[0]?.lineNumber
  const titleScore = isFirstLineUnsplit && !isPunctuation(delimiter, rows) ? 2 : 0
  return rows.length + findCommonWidth(rows).rowCount + titleScore
}

/** True if `delimiter` is always written as in a sentence, with a space only after it. */
function isPunctuation(delimiter: string, rows: Row[]): boolean {
  return rows.every(({ text }) => text.includes(`${delimiter} `) && !text.includes(` ${delimiter}`))
}
