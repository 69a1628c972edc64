import type { FirstLineRole } from '../types'
import { type Header, isHeaderRow, readHeader } from './header'
import { hasPair, isFilledCell, type Row } from './rows'

interface Sections {
  firstLineRole: FirstLineRole
  title?: string
  header?: Header
  bodyRows: Row[]
}

const MARKDOWN_HEADING_MARKER = /^#+ /

/** Separates the title and the header from the rows that hold items. */
export function splitSections(rows: Row[], chosenRole: FirstLineRole | undefined): Sections {
  const [firstRow] = rows
  if (!firstRow) return { firstLineRole: 'item', bodyRows: [] }

  const firstLineRole = chosenRole ?? detectRole(firstRow)
  const laterRows = rows.slice(1)
  switch (firstLineRole) {
    case 'item':
      return { firstLineRole, bodyRows: rows }
    case 'header':
      return {
        firstLineRole,
        header: readHeader(firstRow),
        bodyRows: removeHeaderRows(rows, firstRow),
      }
    case 'title': {
      const firstPairRow = laterRows.find(hasPair)
      const headerRow = firstPairRow && isHeaderRow(firstPairRow) ? firstPairRow : undefined
      return {
        firstLineRole,
        title: readTitle(firstRow),
        header: headerRow && readHeader(headerRow),
        bodyRows: headerRow ? removeHeaderRows(laterRows, headerRow) : laterRows,
      }
    }
  }
}

/** Removes `headerRow`, and each repetition of it under a section heading. */
function removeHeaderRows(rows: Row[], headerRow: Row): Row[] {
  return rows.filter((row, index) => {
    const previousRow = rows[index - 1]
    return row.text !== headerRow.text || (previousRow !== undefined && hasPair(previousRow))
  })
}

function detectRole(row: Row): FirstLineRole {
  if (!hasPair(row)) return 'title'
  return isHeaderRow(row) ? 'header' : 'item'
}

function readTitle(row: Row): string {
  const title = hasPair(row) ? row.text : (row.cells.find(isFilledCell) ?? '')
  return MARKDOWN_HEADING_MARKER.test(row.text) ? title.replace(MARKDOWN_HEADING_MARKER, '') : title
}
