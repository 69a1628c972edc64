import { router } from 'expo-router'
import Send from 'lucide-react-native/icons/send'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../../components/ActionRow'
import { RowGroup } from '../../components/RowGroup'
import { useQueueEntries } from './queries'
import { groupEntries } from './queue/group-entries'

export function UnsentResultsBanner(): JSX.Element | null {
  const { t } = useTranslation()
  const { waiting } = groupEntries(useQueueEntries().data ?? [])
  const [newestEntry] = waiting
  if (!newestEntry) return null

  const { errorCode } = newestEntry
  return (
    <RowGroup>
      <ActionRow
        icon={Send}
        tone={waiting.some((entry) => entry.state === 'failed') ? 'error' : 'warning'}
        title={t('submission.queue.banner', { count: waiting.length })}
        description={t(errorCode ? `submission.cause.${errorCode}` : 'submission.status.sending')}
        onPress={() => router.navigate('/results-queue')}
      />
    </RowGroup>
  )
}
