import { createOverview } from '../rules/overview'
import type { GradedTest } from '../rules/types'
import { normalizeCellText } from './cell-text'
import { TEST_COLUMNS } from './layout'
import { describeCell, findOwnColumnsAndComments, type Omission } from './omissions'
import { readTypedText, type SheetTable } from './read-table'

/** The overview is derived from the test sheets, so nothing typed into it is carried over. */
export function findOverviewOmissions(table: SheetTable, tests: readonly GradedTest[]): Omission[] {
  const headers = [TEST_COLUMNS.studentName.header, ...tests.map((test) => test.name)]
  const generatedTexts = new Set([
    '',
    ...createOverview(tests).map((student) => normalizeCellText(student.studentName)),
  ])
  const typedCells = table.rows
    .flatMap((row) => headers.flatMap((header) => row.getCell(header) ?? []))
    .filter((cell) => !generatedTexts.has(readTypedText(cell)))
  return [
    ...findOwnColumnsAndComments(table, headers),
    ...typedCells.map((cell) => describeCell(table, cell.address)),
  ]
}
