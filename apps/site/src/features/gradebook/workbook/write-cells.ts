import type { CellFormulaValue, CellValue, Style, Workbook, Worksheet } from 'exceljs'

import { escapeCellText } from './cell-text'
import { CELL_STYLES } from './styles'

export interface StyledCell {
  value: CellValue
  style: Partial<Style>
}

interface Table {
  name: string
  columns: readonly { header: string; width: number }[]
  rows: readonly StyledCell[][]
}

export const FIRST_DATA_ROW_NUMBER = 2

const HEADER_HEIGHT_PT = 34

/** Returns a numeric grade as a number, so that the teacher's own formulas can average it. */
export function convertGrade(grade: string): string | number {
  return /^\d$/.test(grade) ? Number(grade) : grade
}

/** exceljs computes nothing, and previewers show only the cached `result`. */
export function createFormula(formula: string, result: string | number): CellFormulaValue {
  return { formula, result }
}

export function formatReference(sheetName: string, range: string): string {
  return `'${sheetName.replaceAll("'", "''")}'!${range}`
}

function addRow(sheet: Worksheet, cells: readonly StyledCell[]): void {
  const row = sheet.addRow([])
  cells.forEach(({ value, style }, index) => {
    const cell = row.getCell(index + 1)
    cell.value = typeof value === 'string' ? escapeCellText(value) || null : value
    cell.style = style
  })
}

/** Adds a sheet whose header row and first column stay in view. */
export function addTableSheet(workbook: Workbook, { name, columns, rows }: Table): Worksheet {
  const sheet = workbook.addWorksheet(name, {
    views: [{ state: 'frozen', xSplit: 1, ySplit: 1 }],
    pageSetup: { orientation: 'landscape' },
  })
  sheet.columns = columns.map(({ width }) => ({ width }))
  const headerCells = columns.map(({ header }, index) => {
    const isCentered = rows[0]?.[index]?.style.alignment?.horizontal === 'center'
    return { value: header, style: isCentered ? CELL_STYLES.centeredHeader : CELL_STYLES.header }
  })
  for (const cells of [headerCells, ...rows]) addRow(sheet, cells)
  sheet.getRow(1).height = HEADER_HEIGHT_PT
  return sheet
}

export function enableSorting(sheet: Worksheet): void {
  sheet.autoFilter = { from: 'A1', to: { row: sheet.rowCount, column: sheet.columnCount } }
}
