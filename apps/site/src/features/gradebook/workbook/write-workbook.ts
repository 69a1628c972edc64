import ExcelJS from 'exceljs'

import { gradeTests } from '../rules/grade-tests'
import { markSaved } from '../rules/merge'
import type { Gradebook } from '../rules/types'
import { addDataSheet } from './data-sheet'
import { positionTests } from './position-tests'
import { addOverviewSheet } from './write-overview-sheet'
import { addScalesSheet } from './write-scales-sheet'
import { addTestSheet } from './write-test-sheet'

/** Returns the bytes of an .xlsx file. */
export async function writeWorkbook(gradebook: Gradebook, savedAt: number): Promise<ArrayBuffer> {
  const tests = positionTests(gradeTests(markSaved(gradebook, savedAt)))
  const workbook = new ExcelJS.Workbook()
  workbook.creator = 'Tallyword'
  workbook.calcProperties.fullCalcOnLoad = true
  addOverviewSheet(workbook, tests)
  for (const test of tests) addTestSheet(workbook, test)
  addScalesSheet(workbook, tests)
  addDataSheet(workbook, tests)
  return workbook.xlsx.writeBuffer()
}
