import ExcelJS, { type Workbook, type Worksheet } from 'exceljs'

import { gradeTests } from '../rules/grade-tests'
import type { Gradebook, GradedTest } from '../rules/types'
import { readDataSheet, type Snapshot, type WorkbookErrorCode } from './data-sheet'
import {
  DATA_SHEET_NAME,
  OVERVIEW_SHEET_NAME,
  SCALE_COLUMNS,
  SCALES_SHEET_NAME,
  TEST_COLUMNS,
} from './layout'
import { describeRemoval, describeSheet, type Omission } from './omissions'
import { findOverviewOmissions } from './read-overview-sheet'
import { readScalesSheet } from './read-scales-sheet'
import { readTable, type SheetTable } from './read-table'
import { readRowId, readTestSheet } from './read-test-sheet'

interface WorkbookContent {
  gradebook: Gradebook
  omissions: Omission[]
}

function readNamedTable(
  workbook: Workbook,
  sheetName: string,
  keyHeader: string,
): SheetTable | null {
  const sheet = workbook.getWorksheet(sheetName)
  return sheet ? readTable(sheet, keyHeader) : null
}

/** Finds a renamed sheet by its ids. Of a sheet and its copy, the one named `sheetName` is used. */
function findTestTable(
  tables: SheetTable[],
  test: GradedTest,
  sheetName?: string,
): SheetTable | undefined {
  const rowIds = new Set(test.rows.map((row) => row.id))
  const candidates = tables.filter((table) => table.rows.some((row) => rowIds.has(readRowId(row))))
  return candidates.find((table) => table.sheet.name === sheetName) ?? candidates[0]
}

/** Results come from `snapshot`; the visible sheets supply only what the teacher may edit. */
function applySheetEdits(workbook: Workbook, snapshot: Snapshot): WorkbookContent {
  const tests = gradeTests(snapshot)
  const sheets = workbook.worksheets.filter((sheet) => sheet.name !== DATA_SHEET_NAME)
  const testTables = sheets.flatMap((sheet) => readTable(sheet, TEST_COLUMNS.id.header) ?? [])
  const overviewTable = readNamedTable(
    workbook,
    OVERVIEW_SHEET_NAME,
    TEST_COLUMNS.studentName.header,
  )
  const scalesTable = readNamedTable(workbook, SCALES_SHEET_NAME, SCALE_COLUMNS.testCode.header)
  const scaleEdits = scalesTable && readScalesSheet(scalesTable, tests)

  const knownSheets = new Set<Worksheet | undefined>([overviewTable?.sheet, scalesTable?.sheet])
  const omissions = overviewTable ? findOverviewOmissions(overviewTable, tests) : []
  const gradebook = tests.map((test) => {
    const sheetName = snapshot.find(({ testCode }) => testCode === test.testCode)?.sheetName
    const table = findTestTable(testTables, test, sheetName)
    const rowEdits = table && readTestSheet(table, test)
    knownSheets.add(table?.sheet)
    omissions.push(...(rowEdits?.omissions ?? [describeRemoval(`“${test.name}”`)]))
    const editedScale = scaleEdits?.scales.get(test.testCode)
    return {
      ...test,
      rows: rowEdits?.rows ?? test.rows,
      ...(editedScale && { scale: editedScale, isEdited: true }),
    }
  })
  const ownSheets = sheets.filter((sheet) => !knownSheets.has(sheet))
  return {
    gradebook,
    omissions: [
      ...ownSheets.map((sheet) => describeSheet(sheet.name)),
      ...omissions,
      ...(scaleEdits?.omissions ?? []),
    ],
  }
}

export async function readWorkbook(file: Blob): Promise<WorkbookContent | WorkbookErrorCode> {
  try {
    const workbook = await new ExcelJS.Workbook().xlsx.load(await file.arrayBuffer())
    const snapshot = readDataSheet(workbook)
    return typeof snapshot === 'string' ? snapshot : applySheetEdits(workbook, snapshot)
  } catch {
    return 'damagedWorkbook'
  }
}
