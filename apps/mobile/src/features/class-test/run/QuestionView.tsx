import { createHintLookup, getItemLanguagePair, type Attempt, type WordPair } from '@tallyword/core'
import { useMemo, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { AnswerControls } from '../../../components/answering/AnswerControls'
import { AnswerScreen } from '../../../components/answering/AnswerScreen'
import { PromptCard } from '../../../components/answering/PromptCard'
import type { AttemptStore } from '../attempt-store'
import { RunHeader } from './RunHeader'
import { StatusPill } from './StatusPill'
import type { RunStatus } from './use-attempt-monitor'

interface QuestionViewProps {
  store: AttemptStore
  attempt: Attempt
  item: WordPair
  status: RunStatus
  onAnswer: (givenAnswer: string) => Promise<void>
  onEnd: () => void
}

export function QuestionView({
  store,
  attempt,
  item,
  status,
  onAnswer,
  onEnd,
}: QuestionViewProps): JSX.Element {
  const { t } = useTranslation()
  const { classTest, givenAnswers, draftAnswer } = attempt
  const getHint = useMemo(
    () => createHintLookup(classTest.items, classTest, classTest.matchingOptions),
    [classTest],
  )
  const isLastItem = givenAnswers.length === classTest.items.length - 1
  return (
    <AnswerScreen header={<RunHeader store={store} attempt={attempt} onEnd={onEnd} />}>
      <PromptCard
        questionIndex={givenAnswers.length}
        prompt={item.prompt}
        languagePair={getItemLanguagePair(item, classTest)}
        hint={getHint(item)}
      >
        <StatusPill status={status} />
      </PromptCard>
      <AnswerControls
        isContextMenuHidden
        initialText={draftAnswer}
        submitLabel={t(isLastItem ? 'classTest.run.finish' : 'classTest.run.next')}
        onChangeText={store.setDraftAnswer}
        onAnswer={onAnswer}
      />
    </AnswerScreen>
  )
}
