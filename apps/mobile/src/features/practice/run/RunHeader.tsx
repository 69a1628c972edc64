import {
  countAnswers,
  countRemainingItems,
  getRunProgress,
  type PracticeRun,
} from '@tallyword/core'
import { usePreventRemove } from 'expo-router/react-navigation'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { RunProgress } from '../../../components/answering/RunProgress'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { goBack } from '../../../navigation/go-back'

interface RunHeaderProps {
  run: PracticeRun
  onStop: () => void
}

/** Close and the system's back action stop the run, or leave it if there is nothing to summarise. */
export function RunHeader({ run, onStop }: RunHeaderProps): JSX.Element {
  const { t } = useTranslation()
  const answerCount = countAnswers(run)
  const hasAnswers = answerCount > 0
  usePreventRemove(hasAnswers, onStop)

  const label =
    run.mode === 'all'
      ? t('practice.run.answeredCount', { answerCount, itemCount: run.orderedItems.length })
      : t('practice.run.wordsLeft', { count: countRemainingItems(run) })
  return (
    <ScreenHeader navigationIcon="close" onNavigate={hasAnswers ? onStop : goBack}>
      <RunProgress progress={getRunProgress(run)} label={label} />
    </ScreenHeader>
  )
}
