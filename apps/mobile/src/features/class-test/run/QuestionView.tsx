import { createHintLookup, getItemLanguagePair, type Attempt, type WordPair } from '@tallyword/core'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open'
import { useMemo, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { AnswerControls } from '../../../components/answering/AnswerControls'
import { AnswerScreen } from '../../../components/answering/AnswerScreen'
import { PromptCard } from '../../../components/answering/PromptCard'
import { Pill } from '../../../components/Pill'
import { useAnnouncement } from '../../../hooks/use-announcement'
import { useIsLockActive } from '../../../hooks/use-is-lock-active'
import type { AttemptStore } from '../attempt-store'
import { RunHeader } from './RunHeader'

interface QuestionViewProps {
  store: AttemptStore
  attempt: Attempt
  item: WordPair
  onAnswer: (givenAnswer: string) => Promise<void>
  onEnd: () => void
}

export function QuestionView({
  store,
  attempt,
  item,
  onAnswer,
  onEnd,
}: QuestionViewProps): JSX.Element {
  const { t } = useTranslation()
  const { classTest, givenAnswers, draftAnswer } = attempt
  const getHint = useMemo(
    () => createHintLookup(classTest.items, classTest, classTest.matchingOptions),
    [classTest],
  )
  const isLockOff = useIsLockActive() === false
  useAnnouncement(isLockOff ? t('classTest.run.lockOff') : undefined)

  const isLastItem = givenAnswers.length === classTest.items.length - 1
  return (
    <AnswerScreen header={<RunHeader store={store} attempt={attempt} onEnd={onEnd} />}>
      <PromptCard
        questionIndex={givenAnswers.length}
        prompt={item.prompt}
        languagePair={getItemLanguagePair(item, classTest)}
        hint={getHint(item)}
      >
        {isLockOff ? (
          <Pill tone="warning" icon={LockKeyholeOpen} label={t('classTest.run.lockOff')} />
        ) : (
          <Pill icon={LockKeyhole} label={t('classTest.run.locked')} />
        )}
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
