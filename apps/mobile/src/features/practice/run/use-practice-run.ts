import {
  countAnswers,
  createHintLookup,
  getItemLanguagePair,
  isAnswerCorrect,
  startRun,
  type AnswerHint,
  type Item,
  type LanguagePair,
  type PracticeMode,
  type PracticeRun,
} from '@tallyword/core'
import type { ListWithItems } from '@tallyword/database'
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'
import { router } from 'expo-router'
import { useMemo, useState } from 'react'

import { useSettings } from '../../settings/queries'
import { useRecordAnswer, useStoredItem } from '../queries'
import { applyItemEdit, showFeedback, type Feedback, type RunState } from './run-state'

export interface RunOptions extends ListWithItems {
  mode: PracticeMode
}

export interface Question {
  index: number
  item: Item
  languagePair: LanguagePair
  hint: AnswerHint | null
  /** Null until the question is answered. */
  feedback: Feedback | null
}

export interface RunActions {
  /** Commits the answer, then shows its feedback. Rejects if the write fails. */
  answerQuestion: (question: Question, givenAnswer: string) => Promise<void>
  dismissFeedback: () => void
  editItem: (item: Item) => void
  stopRun: () => void
  resumeRun: () => void
}

interface PracticeRunController {
  run: PracticeRun
  /** Null once the run is complete or stopped. */
  question: Question | null
  actions: RunActions
}

export function usePracticeRun({ mode, list, items }: RunOptions): PracticeRunController {
  const { matchingOptions } = useSettings()
  const recordAnswer = useRecordAnswer(mode)
  const [state, setState] = useState<RunState>(() => ({
    run: startRun(mode, items, Math.random),
    listItems: items,
    feedback: null,
    edit: null,
    isStopped: false,
  }))
  const { run, listItems, feedback, edit, isStopped } = state
  const getHint = useMemo(
    () => createHintLookup(listItems, list, matchingOptions),
    [listItems, list, matchingOptions],
  )

  const storedItem = useStoredItem(edit?.itemId)
  const editedState = storedItem === undefined ? state : applyItemEdit(state, storedItem)
  if (editedState !== state) setState(editedState)

  function updateState(changes: Partial<RunState>): void {
    setState((currentState) => ({ ...currentState, ...changes }))
  }

  function buildQuestion(item: Item): Question {
    return {
      index: countAnswers(run) - (feedback ? 1 : 0),
      item,
      languagePair: getItemLanguagePair(item, list),
      hint: getHint(item),
      feedback,
    }
  }

  async function answerQuestion(
    { item, languagePair }: Question,
    givenAnswer: string,
  ): Promise<void> {
    const { answerLang } = languagePair
    const comparison = { givenAnswer, expectedAnswer: item.answer, answerLang, matchingOptions }
    const isCorrect = isAnswerCorrect(comparison)
    await recordAnswer(item, isCorrect)
    setState((currentState) => showFeedback(currentState, comparison, isCorrect))
    void notificationAsync(
      isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    )
  }

  function editItem(item: Item): void {
    updateState({ edit: { itemId: item.id, item } })
    router.navigate(`/lists/${list.id}/items/${item.id}`)
  }

  const currentItem = feedback?.item ?? run.queue[0]
  return {
    run,
    question: currentItem && !isStopped ? buildQuestion(currentItem) : null,
    actions: {
      answerQuestion,
      editItem,
      dismissFeedback: () => updateState({ feedback: null }),
      stopRun: () => updateState({ isStopped: true }),
      resumeRun: () => updateState({ isStopped: false, feedback: null }),
    },
  }
}
