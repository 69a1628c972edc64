import { router } from 'expo-router'
import Send from 'lucide-react-native/icons/send'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../../components/ActionRow'
import { RowGroup } from '../../components/RowGroup'
import { SendingAccountRow } from './account/SendingAccountRow'
import { useQueueEntries } from './queries'
import { ENTRY_GROUP_NAMES, groupEntries } from './queue/group-entries'

export function ClassTestSettingsRows(): JSX.Element {
  const { t } = useTranslation()
  const { data: entries } = useQueueEntries()
  const groups = groupEntries(entries ?? [])
  const summary = ENTRY_GROUP_NAMES.filter((name) => groups[name].length > 0)
    .map((name) => t(`submission.queue.count.${name}`, { count: groups[name].length }))
    .join(' · ')

  return (
    <RowGroup>
      <ActionRow
        icon={Send}
        tone="warning"
        title={t('submission.queue.title')}
        description={entries?.length === 0 ? t('submission.queue.none') : summary}
        onPress={() => router.navigate('/results-queue')}
      />
      <SendingAccountRow />
    </RowGroup>
  )
}
