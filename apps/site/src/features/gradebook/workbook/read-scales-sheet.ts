import { type GradeScale, isGradeScaleValid } from '../rules/grade-scale'
import type { GradedTest } from '../rules/types'
import { SCALE_COLUMNS } from './layout'
import {
  describeRow,
  describeThresholds,
  findOwnColumnsAndComments,
  type Omission,
} from './omissions'
import { convertToPercentage } from './percentage'
import { readText, type SheetTable, type TableRow } from './read-table'

function isRowOfStep({ getCell }: TableRow, testCode: string, grade: string): boolean {
  return (
    readText(getCell(SCALE_COLUMNS.testCode.header)) === testCode &&
    readText(getCell(SCALE_COLUMNS.grade.header)) === grade
  )
}

/** Returns NaN for a cell that is empty or holds text. */
function readThreshold({ getCell }: TableRow): number {
  return convertToPercentage(Number(readText(getCell(SCALE_COLUMNS.minPercentage.header)) || NaN))
}

/** Returns the scale of each test whose thresholds in `table` are edited and valid, by test code. */
export function readScalesSheet(
  table: SheetTable,
  tests: readonly GradedTest[],
): { scales: Map<string, GradeScale>; omissions: Omission[] } {
  const headers = Object.values(SCALE_COLUMNS).map((column) => column.header)
  const omissions = findOwnColumnsAndComments(table, headers)
  const unreadRows = new Set(table.rows)
  const scales = new Map<string, GradeScale>()

  for (const test of tests) {
    const steps = test.scale.steps.map((step) => {
      const row = table.rows.find((tableRow) => isRowOfStep(tableRow, test.testCode, step.grade))
      if (!row) return step
      unreadRows.delete(row)
      return { ...step, minPercentage: readThreshold(row) }
    })
    if (steps.every((step, index) => step.minPercentage === test.scale.steps[index]?.minPercentage))
      continue
    const scale = { ...test.scale, steps }
    if (isGradeScaleValid(scale)) scales.set(test.testCode, scale)
    else omissions.push(describeThresholds(test.name))
  }
  return {
    scales,
    omissions: [...omissions, ...[...unreadRows].map((row) => describeRow(table, row))],
  }
}
