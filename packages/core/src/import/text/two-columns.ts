import { createDelimiterPattern, DELIMITERS } from './delimiters'
import type { Header } from './header'
import { countFilledCells, findCommonWidth, hasPair, isFilledCell, type Row } from './rows'

// Commas also occur inside unquoted answers, so they make further columns only in a regular table.
const MIN_REGULAR_ROW_RATIO = 0.9

/** In a two-column file, reduces each row that was split further to a prompt and an answer. */
export function mergeSurplusCells(
  rows: Row[],
  delimiter: string,
  header: Header | undefined,
): Row[] {
  if (rows.every(({ cells }) => cells.length <= 2)) return rows
  if (!hasTwoColumns(rows.filter(hasPair), delimiter, header)) return rows
  const pattern = createDelimiterPattern(delimiter)
  return rows.map((row) =>
    row.cells.length > 2 && hasPair(row) ? { ...row, cells: mergeCells(row, pattern) } : row,
  )
}

function hasTwoColumns(rows: Row[], delimiter: string, header: Header | undefined): boolean {
  if (header && countFilledCells(header.row) > 2) return false
  const { width, rowCount } = findCommonWidth(rows)
  if (width === 2) return true
  // Every row has the same width, as in a spreadsheet.
  if (rowCount === rows.length) return false
  // Typed text that is aligned with a varying number of tabs.
  if (rows.every((row) => countFilledCells(row) === 2)) return true
  return delimiter === DELIMITERS.comma && rowCount < rows.length * MIN_REGULAR_ROW_RATIO
}

function mergeCells({ text, cells }: Row, pattern: RegExp): string[] {
  const delimiters = text.match(pattern) ?? []
  const filledIndexes = cells.flatMap((cell, index) => (isFilledCell(cell) ? [index] : []))
  const [promptIndex = 0, answerIndex = 1, ...surplusIndexes] = filledIndexes
  const surplusText = surplusIndexes.map((index) => `${delimiters[index - 1]}${cells[index]}`)
  return [cells[promptIndex] ?? '', [cells[answerIndex], ...surplusText].join('')]
}
