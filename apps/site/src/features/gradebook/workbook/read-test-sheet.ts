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

// Only the start is matched: sorting rows and moving columns rewrite a formula's references.
const GENERATED_FORMULA = /^(LOOKUP|IF\(TRIM)\(/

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

/** Returns the addresses of edited scores, and of grade cells with the teacher's own formula. */
function findOverwrittenAddresses({ getCell }: TableRow, { result }: GradedRow): string[] {
  const scoreAddresses = [
    { cell: getCell(TEST_COLUMNS.score.header), value: result?.score ?? null },
    { cell: getCell(TEST_COLUMNS.itemCount.header), value: result?.answers.length ?? null },
  ].flatMap(({ cell, value }) => (cell && cell.value !== value ? cell.address : []))
  const formulaAddresses = [TEST_COLUMNS.grade, TEST_COLUMNS.finalGrade]
    .map(({ header }) => getCell(header))
    .flatMap((cell) => (cell?.formula && !GENERATED_FORMULA.test(cell.formula) ? cell.address : []))
  return [...scoreAddresses, ...formulaAddresses]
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
      ...findOverwrittenAddresses(tableRow, row).map((address) => describeCell(table, address)),
    )
  }
  for (const deletedRow of unreadRows.values()) {
    rows.push(deletedRow)
    omissions.push(describeRemoval(`${deletedRow.studentName} from “${table.sheet.name}”`))
  }
  return { rows, omissions }
}
