import { createDelimiterPattern, DELIMITERS } from './delimiters'
import { isHeaderRow } from './header'
import { type Line, replaceInLines } from './lines'
import { countPairs, findCommonWidth, hasPair, type Row, splitRows } from './rows'

const SAMPLE_LINE_COUNT = 50
const SAMPLE_LINE_LENGTH = 2000

// Scores this close to the best count as a tie, so that a few faulty rows decide nothing.
const TIE_RATIO = 0.9

const QUOTED_TEXT = /"[^"]*"/g
const WEB_ADDRESS = /https?:\/\/[^\s;,|?]*(?:\?[^\s;]*)?/gi
// A tab beside another delimiter only aligns the columns, as in `dog<tab>= hund`.
const ALIGNMENT_TAB = /(?:[;:=,|]|\s[-–—]) ?\t|\t[;:=|–—-]\s/
// A repeated or spaced symbol (Quizlet takes any), aligning spaces, a hyphen without spaces, or
// the comma, semicolon or space of a Chinese, Japanese or Arabic keyboard.
const UNCOMMON_DELIMITER = /([/#*@~$%+])\1+| [/~>#] |(?<=\S) {2}|[-–—，、；،؛\u3000]/g
// As in `0,9 %`, `135 - 145` and `>= 30`.
const NUMERIC_PUNCTUATION = /\d(?:,| [-–] )(?=\d)|[<>]=/g
// As in `big, large` and `stor; svær`, or a dash or colon that repeats, as in `go - went - gone`.
const SERIES_PUNCTUATION = /(?<=\S)[,;] |( [-–] |: )(?:(?=.*\1)|(?<=\1.*\1))/g

interface Candidate {
  delimiter: string
  score: number
  hasTitle: boolean
  isPunctuation: boolean
}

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
  return headerDelimiter ?? findBestDelimiter(maskText(maskText(sample, QUOTED_TEXT), WEB_ADDRESS))
}

/** Hides the matches of `pattern`, so that none of their characters counts as a delimiter. */
function maskText(lines: Line[], pattern: RegExp): Line[] {
  return replaceInLines(lines, pattern, '_')
}

function findBestDelimiter(lines: Line[]): string | undefined {
  const sampleText = lines.map(({ text }) => text).join('\n')
  const candidates = [...Object.values(DELIMITERS), ...findUncommonDelimiters(lines)]
    .filter((delimiter) => sampleText.search(createDelimiterPattern(delimiter)) !== -1)
    .map((delimiter) => scoreDelimiter(lines, delimiter))
  const bestScore = Math.max(...candidates.map(({ score }) => score))
  const tiedCandidates = candidates.filter(
    ({ score }) => score > 0 && score >= bestScore * TIE_RATIO,
  )
  // Punctuation in every later answer does not turn the first pair into a title.
  const hasFirstPair = tiedCandidates.some(({ hasTitle }) => !hasTitle)
  const delimiters = tiedCandidates
    .filter(({ hasTitle, isPunctuation }) => !(hasFirstPair && hasTitle && isPunctuation))
    .map(({ delimiter }) => delimiter)
  return breakTie(delimiters, lines)
}

/** Returns the first of `delimiters` that is more than punctuation inside a prompt or an answer. */
function breakTie(delimiters: string[], lines: Line[]): string | undefined {
  const commonDelimiters = Object.values(DELIMITERS).filter((value) => delimiters.includes(value))
  if (commonDelimiters.length < 2) return delimiters[0]
  const findDelimiter = (maskedLines: Line[]): string | undefined =>
    commonDelimiters.find((value) => countPairs(maskedLines, value) >= maskedLines.length / 2)

  // The first line may be a title.
  const withoutNumbers = maskText(lines.length > 1 ? lines.slice(1) : lines, NUMERIC_PUNCTUATION)
  const withoutSeries = maskText(withoutNumbers, SERIES_PUNCTUATION)
  return findDelimiter(withoutSeries) ?? findDelimiter(withoutNumbers) ?? delimiters[0]
}

/** Returns those in the middle line that split most lines into exactly two cells. */
function findUncommonDelimiters(lines: Line[]): string[] {
  const middleLine = lines[Math.floor(lines.length / 2)]
  return [...new Set(middleLine?.text.match(UNCOMMON_DELIMITER))].filter((delimiter) => {
    const { width, rowCount } = findCommonWidth(splitRows(lines, delimiter).filter(hasPair))
    return width === 2 && rowCount >= 2 && rowCount > lines.length / 2
  })
}

/** Gives one point for each row that is split, and another if it has the most common width. */
function scoreDelimiter(lines: Line[], delimiter: string): Candidate {
  const rows = splitRows(lines, delimiter).filter(hasPair)
  const isAlignment =
    delimiter === DELIMITERS.tab && rows.every(({ text }) => ALIGNMENT_TAB.test(text))
  // Leaving a title unsplit is as consistent as splitting it.
  const hasTitle = rows.length >= 2 && rows[0]?.lineNumber !== lines[0]?.lineNumber
  const score = isAlignment ? 0 : rows.length + findCommonWidth(rows).rowCount + (hasTitle ? 2 : 0)
  return { delimiter, score, hasTitle, isPunctuation: isSentencePunctuation(delimiter, rows) }
}

/** True if `delimiter` is always written as in a sentence, with a space only after it. */
function isSentencePunctuation(delimiter: string, rows: Row[]): boolean {
  return rows.every(({ text }) => text.includes(`${delimiter} `) && !text.includes(` ${delimiter}`))
}
