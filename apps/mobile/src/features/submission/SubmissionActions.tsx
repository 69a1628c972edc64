import { canHandOverResult } from '@tallyword/core'
import { router } from 'expo-router'
import Play from 'lucide-react-native/icons/play'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { ButtonRow } from '../../components/ButtonRow'
import { useWordListSummaries } from '../lists/queries'
import { HandOverButtons } from './HandOverButtons'
import { NextStudentButton } from './NextStudentButton'
import type { QueueEntry } from './queue/result-queue'

export function SubmissionActions({ entry }: { entry: QueueEntry }): JSX.Element {
  const { t } = useTranslation()
  const { data: lists } = useWordListSummaries()
  const mistakeCount = lists?.find((list) => list.id === entry.mistakeListId)?.mistakeCount ?? 0
  const canHandOver = canHandOverResult(entry)
  const needsHandOver = canHandOver && entry.handedOverAt === null

  return (
    <>
      {canHandOver && (
        <HandOverButtons entry={entry} variant={needsHandOver ? 'primary' : 'tonal'} />
      )}
      {mistakeCount > 0 && (
        <Button
          variant={needsHandOver ? 'tonal' : 'primary'}
          icon={Play}
          label={t('common.practiseMistakesWithCount', { count: mistakeCount })}
          onPress={() => router.navigate(`/lists/${entry.mistakeListId}/mistakes`)}
        />
      )}
      <ButtonRow>
        <NextStudentButton entry={entry} />
        <Button
          variant={needsHandOver || mistakeCount > 0 ? 'text' : 'primary'}
          label={t('common.done')}
          onPress={() => router.dismissTo('/')}
        />
      </ButtonRow>
    </>
  )
}
