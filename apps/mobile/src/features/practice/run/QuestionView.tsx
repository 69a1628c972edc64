import type { PracticeRun } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { AnswerControls } from '../../../components/answering/AnswerControls'
import { AnswerScreen } from '../../../components/answering/AnswerScreen'
import { PromptCard } from '../../../components/answering/PromptCard'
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
  useListRefreshOnUnmount()

  const isOwedCountShown = run.mode === 'mistakes' || feedback !== null
  const editAction = { label: t('practice.run.editWord'), onPress: () => actions.editItem(item) }
  return (
    <AnswerScreen header={<RunHeader run={run} onStop={actions.stopRun} />}>
      <PromptCard
        questionIndex={index}
        prompt={item.prompt}
        languagePair={languagePair}
        hint={hint}
      >
        <OwedStatus
          owedCount={isOwedCountShown ? item.owedCount : 0}
          isCleared={feedback?.isCleared}
        />
      </PromptCard>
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
