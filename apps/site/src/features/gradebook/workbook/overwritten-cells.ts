import type { Cell, CellValue } from 'exceljs'

import type { GradedRow, GradedTest } from '../rules/types'
import { normalizeCellText } from './cell-text'
import { TEST_COLUMNS } from './layout'
import { readText, type TableRow } from './read-table'
import { createReportCells, getAnswerHeaders } from './write-test-sheet'

type CellCheck = [header: string, isOverwritten: (cell: Cell) => boolean]

// Only the shape is matched: sorting rows and moving columns rewrite a formula's references.
const GRADE_FORMULA = /^(?:LOOKUP|IF\(TRIM)\(.*\)$/
const PERCENTAGE_FORMULA = /^[A-Z]+\d+\/[A-Z]+\d+$/

function hasOwnFormula({ formula }: Cell): boolean {
  return Boolean(formula) && !GRADE_FORMULA.test(formula)
}

/** Only the text of such a cell is carried over. */
function hasFormulaOrLink({ formula, hyperlink }: Cell): boolean {
  return Boolean(formula || hyperlink)
}

function hasOtherText(cell: Cell, writtenValue: CellValue): boolean {
  const writtenText = typeof writtenValue === 'string' ? writtenValue : ''
  return normalizeCellText(readText(cell) ?? '') !== normalizeCellText(writtenText)
}

/** Returns the cells of `tableRow` with an edit that the next download will not have. */
export function findOverwrittenCells(tableRow: TableRow, test: GradedTest, row: GradedRow): Cell[] {
  const { score, itemCount, percentage, grade, override, finalGrade, note } = TEST_COLUMNS
  const { startedAt, deviations, verdict } = TEST_COLUMNS
  const reportCells = createReportCells(test, row)
  const checks: CellCheck[] = [
    [score.header, ({ value }) => value !== row.result?.score],
    [itemCount.header, ({ value }) => value !== row.result?.answers.length],
    [percentage.header, ({ formula = '' }) => !PERCENTAGE_FORMULA.test(formula)],
    [grade.header, hasOwnFormula],
    [override.header, hasFormulaOrLink],
    [finalGrade.header, hasOwnFormula],
    [note.header, hasFormulaOrLink],
    [startedAt.header, ({ value }) => !(value instanceof Date)],
    ...[deviations.header, verdict.header, ...getAnswerHeaders(test)].map(
      (header, index): CellCheck => [
        header,
        (cell) => hasOtherText(cell, reportCells[index]?.value),
      ],
    ),
  ]
  return checks.flatMap(([header, isOverwritten]) => {
    const cell = tableRow.getCell(header)
    return cell && cell.value !== null && isOverwritten(cell) ? cell : []
  })
}
