import { isSameMailText } from './mail-text'
import type { PlainLine } from './plain-lines'

export interface ResultDifference {
  /** For example "Score", "Subject" or "4. hedgehog". */
  location: string
  /** What the e-mail says. Empty for removed text. */
  claimedText: string
  /** What the app sent. Empty for added text. */
  actualText: string
}

// Above the line count of the longest real result.
const MAX_DIFFERENCE_COUNT = 2500
const ROW_CELLS = /^([^|]*\|[^|]*)\|([^|]*)\|([^|]*)$/

/** Returns the multiset difference `lines` - `otherLines`. */
function subtractLines(lines: PlainLine[], otherLines: PlainLine[]): PlainLine[] {
  const counts = new Map<string, number>()
  for (const { strippedText } of otherLines) {
    counts.set(strippedText, (counts.get(strippedText) ?? 0) + 1)
  }
  return lines.filter(({ strippedText }) => {
    const count = counts.get(strippedText) ?? 0
    counts.set(strippedText, count - 1)
    return count <= 0
  })
}

/** Reduces two rows with the same item and expected answer to "given answer, mark". */
function shortenRows(difference: ResultDifference): ResultDifference {
  const [, claimedItem, ...claimedCells] = ROW_CELLS.exec(difference.claimedText) ?? []
  const [, actualItem, ...actualCells] = ROW_CELLS.exec(difference.actualText) ?? []
  if (!claimedItem || !actualItem || !isSameMailText(claimedItem, actualItem)) return difference

  const joinCells = (cells: string[]): string => cells.map((cell) => cell.trim()).join(', ')
  return { ...difference, claimedText: joinCells(claimedCells), actualText: joinCells(actualCells) }
}

function findMismatchIndex(first: PlainLine[], second: PlainLine[]): number {
  return first.findIndex((line, index) => line.strippedText !== second[index]?.strippedText)
}

function findOrderDifference(claimed: PlainLine[], actual: PlainLine[]): ResultDifference[] {
  const index = findMismatchIndex(claimed, actual)
  const [claimedLine, actualLine] = [claimed[index], actual[index]]
  if (!claimedLine || !actualLine) return []
  return [{ location: 'Line order', claimedText: claimedLine.value, actualText: actualLine.value }]
}

function findLineDifferences(claimed: PlainLine[], actual: PlainLine[]): ResultDifference[] {
  const addedLines = subtractLines(claimed, actual)
  const changedOrRemoved = subtractLines(actual, claimed).map(({ key, location, value }) => {
    const index = addedLines.findIndex((line) => line.key === key)
    const [editedLine] = index === -1 ? [] : addedLines.splice(index, 1)
    return shortenRows({ location, claimedText: editedLine?.value ?? '', actualText: value })
  })
  const differences = [
    ...changedOrRemoved,
    ...addedLines.map(({ location, value }) => ({ location, claimedText: value, actualText: '' })),
  ]
  if (differences.length === 0) return findOrderDifference(claimed, actual)
  return differences.slice(0, MAX_DIFFERENCE_COUNT)
}

function isSameLines(first: PlainLine[], second: PlainLine[]): boolean {
  return first.length === second.length && findMismatchIndex(first, second) === -1
}

/** Describes the first plain part that differs from `actual`, and a count other than `blockCount`. */
export function findPlainDifferences(
  plainParts: PlainLine[][],
  actual: PlainLine[],
  blockCount: number,
): ResultDifference[] {
  const editedPart = plainParts.find((claimed) => !isSameLines(claimed, actual))
  const differences = editedPart ? findLineDifferences(editedPart, actual) : []
  if (plainParts.length === blockCount) return differences
  const countDifference = {
    location: 'Number of readable parts',
    claimedText: String(plainParts.length),
    actualText: String(blockCount),
  }
  return [countDifference, ...differences]
}
