import type { GradebookRow, GradedRow, GradedTest } from '../rules/types'
import { TEST_COLUMNS } from './layout'
import {
  describeCell,
  describeRemoval,
  describeRow,
  findOwnColumnsAndComments,
  type Omission,
} from './omissions'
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
  return {
    ...row,
    studentName: readText(tableRow.getCell(TEST_COLUMNS.studentName.header)) || row.studentName,
    override: readOverride(tableRow, row),
    note: readText(tableRow.getCell(TEST_COLUMNS.note.header)) ?? row.note,
  }
}

function findEditedScoreAddresses({ getCell }: TableRow, { result }: GradedRow): string[] {
  return [
    { cell: getCell(TEST_COLUMNS.score.header), value: result?.score ?? null },
    { cell: getCell(TEST_COLUMNS.itemCount.header), value: result?.answers.length ?? null },
  ].flatMap(({ cell, value }) => (cell && cell.value !== value ? cell.address : []))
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
      ...findEditedScoreAddresses(tableRow, row).map((address) => describeCell(table, address)),
    )
  }
  for (const deletedRow of unreadRows.values()) {
    rows.push(deletedRow)
    omissions.push(describeRemoval(`${deletedRow.studentName} from “${table.sheet.name}”`))
  }
  return { rows, omissions }
}
