import { FlashList } from '@shopify/flash-list'
import { countAnswers, type PracticeRun } from '@tallyword/core'
import type { WordListSummary } from '@tallyword/database'
import { router } from 'expo-router'
import Play from 'lucide-react-native/icons/play'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button } from '../../../components/Button'
import { CardSegment } from '../../../components/CardSegment'
import { OwedPill } from '../../../components/OwedPill'
import { RowContent } from '../../../components/RowContent'
import { Screen } from '../../../components/Screen'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { ScrollScreen } from '../../../components/ScrollScreen'
import { StatusMessage } from '../../../components/StatusMessage'
import { goBack } from '../../../navigation/go-back'
import { spacing, useLayout } from '../../../theme'
import { describeSummary } from './describe-summary'
import { ScoreRing } from './ScoreRing'
import { StatisticRow } from './StatisticRow'

interface SummaryViewProps {
  /** The list as it was at the start of `run`. */
  list: WordListSummary
  run: PracticeRun
  onResume: () => void
}

export function SummaryView({ list, run, onResume }: SummaryViewProps): JSX.Element {
  const { t } = useTranslation()
  const { columnPadding } = useLayout()
  const { title, message, statistics, items } = describeSummary(run)
  const hasMistakes = items.length > 0 || list.mistakeCount > run.clearedItemCount

  function practiseMistakes(): void {
    if (run.mode === 'mistakes') onResume()
    else router.replace(`/lists/${list.id}/mistakes`)
  }

  const header = <ScreenHeader navigationIcon="close" />
  const footer = (
    <>
      {hasMistakes && (
        <Button icon={Play} label={t('common.practiseMistakes')} onPress={practiseMistakes} />
      )}
      <Button
        variant={hasMistakes ? 'text' : 'primary'}
        label={t('common.done')}
        onPress={goBack}
      />
    </>
  )
  const score = (
    <StatusMessage
      illustration={<ScoreRing correctCount={run.correctCount} answerCount={countAnswers(run)} />}
      title={title}
      message={message}
    >
      <StatisticRow statistics={statistics} />
    </StatusMessage>
  )

  if (items.length === 0) {
    return (
      <ScrollScreen header={header} footer={footer}>
        {score}
      </ScrollScreen>
    )
  }
  return (
    <Screen header={header} footer={footer}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <CardSegment index={index} segmentCount={items.length}>
            <RowContent
              title={item.prompt}
              description={item.answer}
              trailing={<OwedPill owedCount={item.owedCount} />}
            />
          </CardSegment>
        )}
        ListHeaderComponent={score}
        ListHeaderComponentStyle={styles.score}
        contentContainerStyle={{ paddingHorizontal: columnPadding, paddingBottom: spacing.sm }}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ score: { paddingBottom: spacing.xs } })
