import type { PracticeRun } from '@tallyword/core'
import { useDeferredValue, useEffect, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { AnswerControls } from '../../../components/answering/AnswerControls'
import { AnswerScreen } from '../../../components/answering/AnswerScreen'
import { PromptCard } from '../../../components/answering/PromptCard'
import { useToast } from '../../../providers/ToastProvider'
import { useListRefreshOnUnmount } from '../queries'
import { FeedbackCard } from './FeedbackCard'
import { OwedStatus } from './OwedStatus'
import { RunHeader } from './RunHeader'
import type { Question, RunActions } from './use-practice-run'

interface QuestionViewProps {
  run: PracticeRun
  question: Question
  actions: RunActions
}

export function QuestionView({ run, question, actions }: QuestionViewProps): JSX.Element {
  const { t } = useTranslation()
  const { index, item, languagePair, hint, feedback } = question
  const { hideToast } = useToast()
  useListRefreshOnUnmount()
  // A toast from the previous screen would take height that the keyboard does not leave.
  useEffect(() => hideToast(), [hideToast])

  const isOwedCountShown = run.mode === 'mistakes' || feedback !== null
  const promptCard = (
    <PromptCard questionIndex={index} prompt={item.prompt} languagePair={languagePair} hint={hint}>
      <OwedStatus
        owedCount={isOwedCountShown ? item.owedCount : 0}
        isCleared={feedback?.isCleared}
      />
    </PromptCard>
  )
  // The feedback is painted first. The progress bar and the tally follow in the next render.
  const deferredPromptCard = useDeferredValue(promptCard)
  const deferredHeader = useDeferredValue(<RunHeader run={run} onStop={actions.stopRun} />)

  const editAction = { label: t('practice.run.editWord'), onPress: () => actions.editItem(item) }
  return (
    <AnswerScreen header={deferredHeader}>
      {feedback ? deferredPromptCard : promptCard}
      <AnswerControls
        submitLabel={t('practice.run.submit')}
        onAnswer={(givenAnswer) => actions.answerQuestion(question, givenAnswer)}
        overlay={
          feedback && {
            content: <FeedbackCard feedback={feedback} />,
            primaryAction: { label: t('practice.run.continue'), onPress: actions.dismissFeedback },
            secondaryAction: feedback.isCorrect ? undefined : editAction,
          }
        }
      />
    </AnswerScreen>
  )
}
