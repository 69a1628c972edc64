import {
  answerCurrentItem,
  replaceItem,
  replaceMissedItem,
  type AnswerComparison,
  type Item,
  type PracticeRun,
} from '@tallyword/core'

export interface Feedback {
  /** The answered item, with its new counts. */
  item: Item
  comparison: AnswerComparison
  isCorrect: boolean
  /** Whether this answer took the item out of the mistake list. */
  isCleared: boolean
}

export interface RunState {
  /** Already at the next item while `feedback` is shown. */
  run: PracticeRun
  /** All items of the list, for hints. */
  listItems: readonly Item[]
  feedback: Feedback | null
  /** The item last opened in the editor, as the run knows it. `item` is null once it is deleted. */
  edit: { itemId: string; item: Item | null } | null
  isStopped: boolean
}

export function showFeedback(
  state: RunState,
  comparison: AnswerComparison,
  isCorrect: boolean,
): RunState {
  const { run, answeredItem } = answerCurrentItem(state.run, isCorrect, Math.random)
  const isCleared = run.clearedItemCount > state.run.clearedItemCount
  return { ...state, run, feedback: { item: answeredItem, comparison, isCorrect, isCleared } }
}

/** Takes over a change made in the item editor. Returns `state` itself if there was none. */
export function applyItemEdit(state: RunState, storedItem: Item | null): RunState {
  if (!state.edit) return state
  const { itemId, item } = state.edit
  if (item?.prompt === storedItem?.prompt && item?.answer === storedItem?.answer) return state
  return {
    ...state,
    run: replaceMissedItem(state.run, itemId, storedItem),
    listItems: replaceItem(state.listItems, itemId, storedItem),
    // Feedback on the earlier text is no longer true.
    feedback: state.feedback?.item.id === itemId ? null : state.feedback,
    edit: { itemId, item: storedItem },
  }
}
