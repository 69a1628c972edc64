import { countAnswers, type PracticeRun, type WordList } from '@tallyword/core'
import { router } from 'expo-router'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../../components/Button'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { ScrollScreen } from '../../../components/ScrollScreen'
import { StatusMessage } from '../../../components/StatusMessage'
import { useAnnouncement } from '../../../hooks/use-announcement'
import { goBack } from '../../../navigation/go-back'
import { CelebrationTile } from './CelebrationTile'
import { describeClearedItems } from './describe-summary'
import { StatisticRow, type Statistic } from './StatisticRow'

export function AllLearntView({ list, run }: { list: WordList; run: PracticeRun }): JSX.Element {
  const { t } = useTranslation()
  const title = t('practice.allLearnt.title')
  useAnnouncement(title)

  const answerCount = countAnswers(run)
  const answerStatistic: Statistic = {
    value: answerCount,
    label: t('practice.allLearnt.answersGiven', { count: answerCount }),
    color: 'primary',
  }
  return (
    <ScrollScreen
      header={<ScreenHeader navigationIcon="close" />}
      footer={
        <>
          <Button label={t('common.done')} onPress={goBack} />
          <Button
            variant="text"
            label={t('practice.allLearnt.practiseAll')}
            onPress={() => router.replace(`/lists/${list.id}/practice`)}
          />
        </>
      }
    >
      <StatusMessage
        illustration={<CelebrationTile />}
        title={title}
        message={t('practice.allLearnt.message', { title: list.title })}
      >
        {answerCount > 0 && (
          <StatisticRow statistics={[describeClearedItems(run), answerStatistic]} />
        )}
      </StatusMessage>
    </ScrollScreen>
  )
}
