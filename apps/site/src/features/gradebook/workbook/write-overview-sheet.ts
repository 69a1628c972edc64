import type { CellValue, Workbook } from 'exceljs'

import { createOverview } from '../rules/overview'
import type { GradedRow } from '../rules/types'
import { OVERVIEW_SHEET_NAME, TEST_COLUMNS } from './layout'
import type { PositionedTest } from './position-tests'
import { CELL_STYLES } from './styles'
import {
  addTableSheet,
  convertGrade,
  createFormula,
  enableSorting,
  formatReference,
} from './write-cells'

const TEST_COLUMN_WIDTH = 24

/** Finds the row by its id, so that the formula survives sorting either sheet. */
function createFinalGradeLookup(sheetName: string, row: GradedRow | undefined): CellValue {
  if (!row) return null
  const formatColumn = ({ letter }: { letter: string }): string =>
    formatReference(sheetName, `$${letter}:$${letter}`)
  const rowIndex = `MATCH("${row.id.replaceAll('"', '""')}",${formatColumn(TEST_COLUMNS.id)},0)`
  return createFormula(
    `IFERROR(INDEX(${formatColumn(TEST_COLUMNS.finalGrade)},${rowIndex}),"")`,
    convertGrade(row.finalGrade),
  )
}

export function addOverviewSheet(workbook: Workbook, tests: readonly PositionedTest[]): void {
  const sheet = addTableSheet(workbook, {
    name: OVERVIEW_SHEET_NAME,
    columns: [
      TEST_COLUMNS.studentName,
      ...tests.map((test) => ({ header: test.name, width: TEST_COLUMN_WIDTH })),
    ],
    rows: createOverview(tests).map(({ studentName, rowsByTestCode }) => [
      { value: studentName, style: CELL_STYLES.text },
      ...tests.map((test) => ({
        value: createFinalGradeLookup(test.sheetName, rowsByTestCode.get(test.testCode)),
        style: CELL_STYLES.finalGrade,
      })),
    ]),
  })
  enableSorting(sheet)
}
