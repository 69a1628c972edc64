import type { JSX } from 'react'

import { QuestionView } from './run/QuestionView'
import { usePracticeRun, type RunOptions } from './run/use-practice-run'
import { AllLearntView } from './summary/AllLearntView'
import { SummaryView } from './summary/SummaryView'

export function RunView({ mode, list, items }: RunOptions): JSX.Element {
  const { run, question, actions } = usePracticeRun({ mode, list, items })
  if (question) return <QuestionView run={run} question={question} actions={actions} />
  if (mode === 'mistakes' && run.queue.length === 0) return <AllLearntView list={list} run={run} />
  return <SummaryView list={list} run={run} onResume={actions.resumeRun} />
}
