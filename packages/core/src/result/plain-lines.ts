import { stripMailFormatting } from '../encoding'
import { splitMailText, unquoteMailText } from './mail-text'
import { FIELD_LABELS, TABLE_HEADING, type FieldLabel } from './result-format'

/** One line of a plain part, as it was before a mail client wrapped or joined it. */
export interface PlainLine {
  /** Equal for the original and the edited form of a line. */
  key: string
  /** The line's name for the reader: a field label, or a row's number and prompt. */
  location: string
  /** The field's value, or the whole line. */
  value: string
  strippedText: string
}

// These patterns apply to text after stripMailFormatting.
const FIELD_START = `(?:${stripMailFormatting(FIELD_LABELS.join('|'))}):`
const DEVIATION_START = '-\\d\\d:\\d\\d:\\d\\d'
const HEADING = stripMailFormatting(TABLE_HEADING).replace(/[()]/g, '\\$&')
const ROW_END = '\\|(?:[Cc]orrect|CORRECT|[Ww]rong|WRONG)'
const LINE_BOUNDARY = new RegExp(
  `(?=${FIELD_START}|${DEVIATION_START}|${HEADING}|-----END)` +
    `|(?<=${HEADING}|${ROW_END})(?=\\d+\\.)`,
)
const DEVIATION_LINE = new RegExp(`^${DEVIATION_START}`)
const ROW_NUMBER = /^\d+\./

function parseLine(rawText: string): PlainLine {
  const strippedText = stripMailFormatting(rawText)
  const text = unquoteMailText(rawText)

  const label = FIELD_LABELS.find((fieldLabel) =>
    strippedText.startsWith(`${stripMailFormatting(fieldLabel)}:`),
  )
  if (label) {
    const value = text.slice(text.indexOf(':') + 1).trim()
    return { key: label, location: label, value, strippedText }
  }
  if (DEVIATION_LINE.test(strippedText)) {
    return { key: 'Deviation', location: 'Deviation', value: text.slice(1).trim(), strippedText }
  }
  const rowNumber = ROW_NUMBER.exec(strippedText)?.[0]
  if (rowNumber) {
    return { key: rowNumber, location: text.replace(/ ?\|.*/, ''), value: text, strippedText }
  }
  return { key: 'Other text', location: 'Other text', value: text, strippedText }
}

export function parsePlainLines(plainPart: string): PlainLine[] {
  return splitMailText(plainPart, LINE_BOUNDARY).map(parseLine)
}

export function getFieldValue(lines: PlainLine[], label: FieldLabel): string | undefined {
  return lines.find((line) => line.key === label)?.value
}
