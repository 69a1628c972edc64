import type { GradebookRow, GradedRow, GradedTest } from '../rules/types'
import { TEST_COLUMNS } from './layout'
import {
  describeCell,
  describeRemoval,
  describeRow,
  findOwnColumnsAndComments,
  type Omission,
} from './omissions'
import { findOverwrittenCells } from './overwritten-cells'
import { readText, readTypedText, type SheetTable, type TableRow } from './read-table'
import { getAnswerHeaders } from './write-test-sheet'

export function readRowId(tableRow: TableRow): string {
  return readText(tableRow.getCell(TEST_COLUMNS.id.header)) ?? ''
}

/** A grade typed over either formula is an override too, unless it repeats the formula's value. */
function readOverride({ getCell }: TableRow, row: GradedRow): string {
  const override = readText(getCell(TEST_COLUMNS.override.header)) ?? row.override
  const shownGrade =
    readTypedText(getCell(TEST_COLUMNS.finalGrade.header)) ||
    override ||
    readTypedText(getCell(TEST_COLUMNS.grade.header))
  return !override && shownGrade === row.grade ? '' : shownGrade
}

function readTeacherFields(tableRow: TableRow, row: GradedRow): GradebookRow {
  const studentName = readText(tableRow.getCell(TEST_COLUMNS.studentName.header)) || row.studentName
  const override = readOverride(tableRow, row)
  const note = readText(tableRow.getCell(TEST_COLUMNS.note.header)) ?? row.note
  const isEdited = row.isEdited || studentName !== row.studentName || override !== '' || note !== ''
  return { ...row, studentName, override, note, isEdited }
}

/** Returns the rows of `test` with the teacher's edits. A row missing from `table` is unchanged. */
export function readTestSheet(
  table: SheetTable,
  test: GradedTest,
): { rows: GradebookRow[]; omissions: Omission[] } {
  const fixedHeaders = Object.values(TEST_COLUMNS).map((column) => column.header)
  const omissions = findOwnColumnsAndComments(table, [...fixedHeaders, ...getAnswerHeaders(test)])
  const unreadRows = new Map(test.rows.map((row) => [row.id, row]))
  const rows: GradebookRow[] = []

  for (const tableRow of table.rows) {
    const row = unreadRows.get(readRowId(tableRow))
    if (!row) {
      omissions.push(describeRow(table, tableRow))
      continue
    }
    unreadRows.delete(row.id)
    rows.push(readTeacherFields(tableRow, row))
    omissions.push(
      ...findOverwrittenCells(tableRow, test, row).map(({ address }) =>
        describeCell(table, address),
      ),
    )
  }
  for (const deletedRow of unreadRows.values()) {
    rows.push(deletedRow)
    omissions.push(describeRemoval(`${deletedRow.studentName} from “${table.sheet.name}”`))
  }
  return { rows, omissions }
}
