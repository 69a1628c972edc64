import type { Item } from '../word-list'
import { applyAnswer } from './apply-answer'
import { shuffleArray, type GetRandom } from './shuffle'

/** 'all' asks each item once. 'mistakes' asks the owed items until nothing is owed. */
export type PracticeMode = 'all' | 'mistakes'

export interface PracticeRun {
  mode: PracticeMode
  /** The items asked next, the current one first. Empty once the run is complete. */
  queue: readonly Item[]
  /** All items of the run as they were at its start, in the order in which they enter `queue`. */
  orderedItems: readonly Item[]
  /** The index in `orderedItems` of the first item that has not entered `queue`. */
  pendingIndex: number
  /** The sum of `owedCount` from `pendingIndex` on. */
  pendingOwedCount: number
  correctCount: number
  wrongCount: number
  /** The number of items that left the mistake list in this run. */
  clearedItemCount: number
  /** The items missed in mode 'all'. In mode 'mistakes' they return to `queue` instead. */
  missedItems: readonly Item[]
}

// A long mistake list is drilled a few items at a time, so a missed item returns while the learner
// still remembers it, and an answer costs the same in a list of any length.
const QUEUE_LENGTH = 8

export function startRun(
  mode: PracticeMode,
  items: readonly Item[],
  getRandom: GetRandom,
): PracticeRun {
  return fillQueue({
    mode,
    queue: [],
    orderedItems: orderItems(mode, items, getRandom),
    pendingIndex: 0,
    pendingOwedCount: sumOwedCounts(items),
    correctCount: 0,
    wrongCount: 0,
    clearedItemCount: 0,
    missedItems: [],
  })
}

/** Returns the run at its next item, and the answered item with its new counts. */
export function answerCurrentItem(
  run: PracticeRun,
  isCorrect: boolean,
  getRandom: GetRandom,
): { run: PracticeRun; answeredItem: Item } {
  const [currentItem, ...queue] = run.queue
  if (!currentItem) throw new Error('run.queue is empty')
  const answeredItem = { ...currentItem, ...applyAnswer(currentItem, isCorrect) }
  const isCleared = currentItem.owedCount > 0 && answeredItem.owedCount === 0
  const isRepeated = run.mode === 'mistakes' && !isCleared
  const isMissed = run.mode === 'all' && !isCorrect

  const nextRun = fillQueue({
    ...run,
    queue: isRepeated ? requeueItem(queue, answeredItem, getRandom) : queue,
    correctCount: run.correctCount + Number(isCorrect),
    wrongCount: run.wrongCount + Number(!isCorrect),
    clearedItemCount: run.clearedItemCount + Number(isCleared),
    missedItems: isMissed ? [...run.missedItems, answeredItem] : run.missedItems,
  })
  return { run: nextRun, answeredItem }
}

/** Takes over an edit, a deletion (`storedItem` is null) or an undone deletion of a missed item. */
export function replaceMissedItem(
  run: PracticeRun,
  itemId: string,
  storedItem: Item | null,
): PracticeRun {
  return run.mode === 'all'
    ? { ...run, missedItems: replaceItem(run.missedItems, itemId, storedItem) }
    : fillQueue({ ...run, queue: replaceItem(run.queue, itemId, storedItem) })
}

/** Removes `itemId` if `storedItem` is null, and appends `storedItem` if `items` lacks it. */
export function replaceItem(
  items: readonly Item[],
  itemId: string,
  storedItem: Item | null,
): Item[] {
  if (!storedItem) return items.filter((item) => item.id !== itemId)
  if (!items.some((item) => item.id === itemId)) return [...items, storedItem]
  return items.map((item) => (item.id === itemId ? storedItem : item))
}

export function sumOwedCounts(items: readonly Item[]): number {
  return items.reduce((sum, item) => sum + item.owedCount, 0)
}

function orderItems(mode: PracticeMode, items: readonly Item[], getRandom: GetRandom): Item[] {
  if (mode === 'mistakes') {
    const owedItems = items.filter((item) => item.owedCount > 0)
    return shuffleArray(owedItems, getRandom)
  }
  // Items last reached by the same run tie on lastRunStartedAt, and so stay shuffled.
  return shuffleArray(items, getRandom).sort(
    (left, right) => (left.lastRunStartedAt ?? 0) - (right.lastRunStartedAt ?? 0),
  )
}

function fillQueue(run: PracticeRun): PracticeRun {
  const freeCount = Math.max(0, QUEUE_LENGTH - run.queue.length)
  const addedItems = run.orderedItems.slice(run.pendingIndex, run.pendingIndex + freeCount)
  return {
    ...run,
    queue: [...run.queue, ...addedItems],
    pendingIndex: run.pendingIndex + addedItems.length,
    pendingOwedCount: run.pendingOwedCount - sumOwedCounts(addedItems),
  }
}

/** Inserts `item` at a random index in the second half, so it is first only in an empty `queue`. */
function requeueItem(queue: readonly Item[], item: Item, getRandom: GetRandom): Item[] {
  const minIndex = Math.ceil(queue.length / 2)
  const index = minIndex + Math.floor(getRandom() * (queue.length - minIndex + 1))
  return [...queue.slice(0, index), item, ...queue.slice(index)]
}
