import type { GradedTest } from '../rules/types'
import { createSheetName } from './sheet-names'
import { FIRST_DATA_ROW_NUMBER } from './write-cells'

/** A test with the locations that formulas on other sheets refer to. */
export interface PositionedTest extends GradedTest {
  sheetName: string
  /** The row of the worst grade on the scales sheet. */
  firstScaleRowNumber: number
}

export function positionTests(tests: readonly GradedTest[]): PositionedTest[] {
  const positionedTests: PositionedTest[] = []
  let firstScaleRowNumber = FIRST_DATA_ROW_NUMBER
  for (const test of tests) {
    const usedNames = positionedTests.map(({ sheetName }) => sheetName)
    positionedTests.push({
      ...test,
      sheetName: createSheetName(test.name, usedNames),
      firstScaleRowNumber,
    })
    firstScaleRowNumber += test.scale.steps.length
  }
  return positionedTests
}
