import type { LanguagePair } from '../../word-list'
import type { TextColumn, TextLayout } from '../types'
import { createExcerpt } from './excerpt'
import type { Header } from './header'
import { isFilledCell, type Row } from './rows'

export type ColumnChoice = Pick<TextLayout, 'promptColumnIndex' | 'answerColumnIndex'>

const SAMPLE_ROW_COUNT = 100
const ROW_NUMBER = /^\s*#?\d+[.)]?\s*$/

/** Returns the columns that have a value in `rows`. */
export function listColumns(rows: Row[], header: Header | undefined): TextColumn[] {
  const firstValues = new Map<number, string>()
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (!firstValues.has(index) && isFilledCell(cell)) firstValues.set(index, cell)
    })
  }
  return [...firstValues]
    .map(([index, value]) => ({ index, label: createExcerpt(header?.row.cells[index] || value) }))
    .sort((first, second) => first.index - second.index)
}

/** Chooses the two columns that the header names, or else the first two that hold words. */
export function chooseColumns(
  rows: Row[],
  candidateIndexes: number[],
  header: Header | undefined,
): ColumnChoice {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT)
  const wordIndexes = candidateIndexes.filter((index) => holdsWords(sample, index))
  const preferences = [
    findNamedColumns(header, wordIndexes),
    findNamedColumns(header, candidateIndexes),
    wordIndexes,
    candidateIndexes,
  ]
  const [promptColumnIndex = 0, answerColumnIndex = 1] =
    preferences.find((indexes) => indexes.length >= 2) ?? []
  return { promptColumnIndex, answerColumnIndex }
}

/** Returns the first two columns with different meanings, one named as the answer last. */
function findNamedColumns(header: Header | undefined, indexes: number[]): number[] {
  const meanings = header?.meanings ?? []
  const rankSide = (index: number): number => (meanings[index]?.side === 'answer' ? 1 : 0)
  return indexes
    .filter((index) => meanings[index] && meanings.indexOf(meanings[index]) === index)
    .slice(0, 2)
    .sort((first, second) => rankSide(first) - rankSide(second))
}

/** False for row numbers, for sparse notes, and for a category that many rows repeat. */
function holdsWords(rows: Row[], columnIndex: number): boolean {
  const values = rows.map(({ cells }) => cells[columnIndex]).filter(isFilledCell)
  return new Set(values.filter((value) => !ROW_NUMBER.test(value))).size > rows.length / 3
}

export function findLanguagePair(header: Header, choice: ColumnChoice): LanguagePair | undefined {
  const promptLang = header.meanings[choice.promptColumnIndex]?.languageCode
  const answerLang = header.meanings[choice.answerColumnIndex]?.languageCode
  return promptLang && answerLang ? { promptLang, answerLang } : undefined
}
