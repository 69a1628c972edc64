import { findMultiPartAnswers } from '@tallyword/core'
import { router } from 'expo-router'
import { useMemo, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../../components/Notice'
import { Text } from '../../../components/Text'
import { useListWithItems } from '../../lists/queries'

const MAX_VISIBLE_ANSWER_COUNT = 3

export function MultiPartAnswersNotice({ listId }: { listId: string }): JSX.Element | null {
  const { t } = useTranslation()
  const { data } = useListWithItems(listId)
  const items = useMemo(() => findMultiPartAnswers(data?.items ?? []), [data])
  const hiddenCount = items.length - MAX_VISIBLE_ANSWER_COUNT

  if (items.length === 0) return null
  return (
    <Notice
      tone="warning"
      title={t('teacher.multiPart.title', { count: items.length })}
      message={t('teacher.multiPart.message')}
      action={{
        label: t('teacher.multiPart.editList'),
        onPress: () => router.navigate(`/lists/${listId}`),
      }}
    >
      {items.slice(0, MAX_VISIBLE_ANSWER_COUNT).map(({ id, answer }) => (
        <Text key={id} variant="captionStrong" numberOfLines={2}>
          {t('teacher.multiPart.answer', { answer })}
        </Text>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="onSurface">
          {t('teacher.multiPart.more', { count: hiddenCount })}
        </Text>
      )}
    </Notice>
  )
}
