import { lightColors } from '@tallyword/tokens'
import type { Style } from 'exceljs'

interface StyleOptions {
  color?: string
  background?: string
  bold?: boolean
  strike?: boolean
  horizontal?: 'left' | 'center'
  wrapText?: boolean
  numFmt?: string
}

// In this format a spreadsheet keeps typed text such as 007, =1+1 or the grade 4/5 as it is.
const TEXT_FORMAT = '@'
const PERCENTAGE_FORMAT = '0.0%'

function convertColor(hexColor: string): { argb: string } {
  return { argb: hexColor.replace('#', 'FF') }
}

function createStyle(options: StyleOptions): Partial<Style> {
  const {
    color = lightColors.onSurface,
    background,
    bold,
    strike,
    horizontal = 'left',
    wrapText,
    numFmt,
  } = options
  return {
    numFmt,
    font: { name: 'Calibri', family: 2, size: 11, bold, strike, color: convertColor(color) },
    alignment: { horizontal, vertical: 'middle', wrapText },
    border: { bottom: { style: 'thin', color: convertColor(lightColors.outlineVariant) } },
    fill: background
      ? { type: 'pattern', pattern: 'solid', fgColor: convertColor(background) }
      : undefined,
  }
}

const HEADER = {
  color: lightColors.onPrimary,
  background: lightColors.primary,
  bold: true,
  wrapText: true,
}
const ERROR = { color: lightColors.error, background: lightColors.errorContainer }
const INPUT = { background: lightColors.primaryContainer, horizontal: 'center' } as const

// exceljs caches by object identity, so sharing these objects keeps large sheets fast to write.
export const CELL_STYLES = {
  header: createStyle(HEADER),
  centeredHeader: createStyle({ ...HEADER, horizontal: 'center' }),
  text: createStyle({ numFmt: TEXT_FORMAT, wrapText: true }),
  number: createStyle({ horizontal: 'center' }),
  percentage: createStyle({ horizontal: 'center', numFmt: PERCENTAGE_FORMAT }),
  dateTime: createStyle({ numFmt: 'yyyy-mm-dd hh:mm' }),
  finalGrade: createStyle({ horizontal: 'center', bold: true }),
  override: createStyle({ ...INPUT, numFmt: TEXT_FORMAT }),
  threshold: createStyle({ ...INPUT, numFmt: PERCENTAGE_FORMAT }),
  wrongAnswer: createStyle({ ...ERROR, strike: true, numFmt: TEXT_FORMAT, wrapText: true }),
  error: createStyle({ ...ERROR, bold: true, wrapText: true }),
  warning: createStyle({
    color: lightColors.warning,
    background: lightColors.warningContainer,
    wrapText: true,
  }),
}
