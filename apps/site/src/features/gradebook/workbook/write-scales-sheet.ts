import type { Workbook } from 'exceljs'

import { SCALE_COLUMNS, SCALES_SHEET_NAME } from './layout'
import { convertToFraction } from './percentage'
import type { PositionedTest } from './position-tests'
import { CELL_STYLES } from './styles'
import { addTableSheet, convertGrade, formatReference } from './write-cells'

function formatScaleRange({ firstScaleRowNumber, scale }: PositionedTest, letter: string): string {
  const lastRowNumber = firstScaleRowNumber + scale.steps.length - 1
  return formatReference(
    SCALES_SHEET_NAME,
    `$${letter}$${firstScaleRowNumber}:$${letter}$${lastRowNumber}`,
  )
}

export function formatGradeLookup(test: PositionedTest, percentageAddress: string): string {
  const thresholds = formatScaleRange(test, SCALE_COLUMNS.minPercentage.letter)
  const grades = formatScaleRange(test, SCALE_COLUMNS.grade.letter)
  return `LOOKUP(${percentageAddress},${thresholds},${grades})`
}

export function addScalesSheet(workbook: Workbook, tests: readonly PositionedTest[]): void {
  addTableSheet(workbook, {
    name: SCALES_SHEET_NAME,
    columns: Object.values(SCALE_COLUMNS),
    rows: tests.flatMap((test) =>
      // LOOKUP needs ascending thresholds.
      test.scale.steps.toReversed().map((step, index) => [
        { value: test.name, style: CELL_STYLES.text },
        { value: test.testCode, style: CELL_STYLES.text },
        { value: convertGrade(step.grade), style: CELL_STYLES.finalGrade },
        {
          value: convertToFraction(step.minPercentage),
          style: index === 0 ? CELL_STYLES.percentage : CELL_STYLES.threshold,
        },
      ]),
    ),
  })
}
