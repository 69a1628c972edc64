import { isBlankText, MAX_TITLE_LENGTH, normalizeStoredText, truncateText } from '../../word-list'
import { MAX_IMPORT_ITEM_COUNT, TOO_MANY_ITEMS } from '../limits'
import type { ImportedWordList, ImportError, TextLayout, TextSource } from '../types'
import { chooseColumns, findLanguagePair, listColumns } from './columns'
import { DELIMITERS } from './delimiters'
import { detectDelimiter } from './detect-delimiter'
import { readDirectives } from './directives'
import { collectItems } from './items'
import { splitLines, splitSingleLineList } from './lines'
import { removeListMarkers } from './list-markers'
import { removeAnkiMarkup, removeBoldMarkers } from './markup'
import { hasPair, isFilledCell, splitRows } from './rows'
import { splitSections } from './sections'
import { mergeSurplusCells } from './two-columns'

// Leaves room for skipped lines and for cells that span lines.
const MAX_LINE_COUNT = 3 * MAX_IMPORT_ITEM_COUNT

const FILE_EXTENSION = /\.[a-z]{2,6}$/i

/**
 * Reads delimited text. Each part of the layout that `overrides` leaves out is detected.
 * The result may have no items.
 */
export function parseText(
  source: TextSource,
  overrides: Partial<TextLayout> = {},
): ImportedWordList | ImportError {
  const allLines = splitSingleLineList(splitLines(source.text, MAX_LINE_COUNT), MAX_LINE_COUNT)
  if (allLines.length === MAX_LINE_COUNT) return TOO_MANY_ITEMS

  const directives = readDirectives(allLines)
  const lines = removeListMarkers(allLines.slice(directives.lineCount)).map(removeBoldMarkers)
  const delimiter =
    overrides.delimiter ?? directives.delimiter ?? detectDelimiter(lines) ?? DELIMITERS.semicolon
  const rawRows = splitRows(lines, delimiter).filter(({ cells }) => !cells.every(isBlankText))
  const rows = removeAnkiMarkup(rawRows, delimiter, directives)

  const { firstLineRole, title, header, bodyRows } = splitSections(rows, overrides.firstLineRole)
  const itemRows = mergeSurplusCells(bodyRows, delimiter, header)
  const pairRows = itemRows.filter(hasPair)
  const columns = listColumns(pairRows, header)
  const candidateIndexes = columns
    .map(({ index }) => index)
    .filter((index) => !directives.metadataColumnIndexes.includes(index))
  const columnChoice = chooseColumns(pairRows, candidateIndexes, header)
  const layout = { delimiter, firstLineRole, ...columnChoice, ...overrides }

  const { items, skippedLines } = collectItems(itemRows, layout)
  if (items.length > MAX_IMPORT_ITEM_COUNT) return TOO_MANY_ITEMS

  const headerNames = header?.row.cells.filter(isFilledCell).map(normalizeStoredText) ?? []
  return {
    kind: 'wordList',
    title: formatTitle(title ?? directives.title ?? source.fileName?.replace(FILE_EXTENSION, '')),
    languagePair: header && findLanguagePair(header, layout),
    items,
    skippedLines,
    textDetails: { source, layout, columns, headerNames },
  }
}

function formatTitle(title = ''): string {
  return truncateText(normalizeStoredText(title), MAX_TITLE_LENGTH)
}
