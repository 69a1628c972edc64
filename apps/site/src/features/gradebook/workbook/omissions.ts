import { normalizeCellText } from './cell-text'
import type { SheetTable, TableRow } from './read-table'

/** Describes, in the teacher's words, content of theirs that the next download will not have. */
export type Omission = string

export function describeSheet(sheetName: string): Omission {
  return `The sheet “${sheetName}”`
}

export function describeRow({ sheet }: SheetTable, { rowNumber }: TableRow): Omission {
  return `Row ${rowNumber} in “${sheet.name}”`
}

export function describeCell({ sheet }: SheetTable, address: string): Omission {
  return `What you typed in cell ${address} in “${sheet.name}”`
}

export function describeRemoval(name: string): Omission {
  return `The deletion of ${name}: results are removed on this page only`
}

export function describeThresholds(testName: string): Omission {
  return `Your thresholds for “${testName}”, which must rise from 0% to at most 100%`
}

/** Lists the columns that are not in `knownHeaders`, counting a repeated header, and comments. */
export function findOwnColumnsAndComments(
  { sheet, headers }: SheetTable,
  knownHeaders: readonly string[],
): Omission[] {
  const unseenHeaders = new Set(knownHeaders.map(normalizeCellText))
  const omissions = headers
    .filter((header) => !unseenHeaders.delete(header))
    .map((header) => `The column “${header}” in “${sheet.name}”`)
  sheet.eachRow((row) =>
    row.eachCell({ includeEmpty: true }, (cell) => {
      if (cell.note) omissions.push(`The comment on cell ${cell.address} in “${sheet.name}”`)
    }),
  )
  return omissions
}
