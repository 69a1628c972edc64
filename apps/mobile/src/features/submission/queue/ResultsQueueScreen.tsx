import Inbox from 'lucide-react-native/icons/inbox'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryScreen } from '../../../components/QueryScreen'
import { Screen } from '../../../components/Screen'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { ScrollScreen } from '../../../components/ScrollScreen'
import { StatusMessage } from '../../../components/StatusMessage'
import { useQueueEntries } from '../queries'
import { ResultsQueueList } from './ResultsQueueList'

export function ResultsQueueScreen(): JSX.Element {
  const { t } = useTranslation('translation', { keyPrefix: 'submission.queue' })
  const entriesQuery = useQueueEntries()
  const header = <ScreenHeader title={t('title')} />

  return (
    <QueryScreen query={entriesQuery} header={header}>
      {(entries) =>
        entries.length === 0 ? (
          <ScrollScreen header={header}>
            <StatusMessage icon={Inbox} title={t('none')} message={t('noneMessage')} />
          </ScrollScreen>
        ) : (
          <Screen header={header}>
            <ResultsQueueList entries={entries} />
          </Screen>
        )
      }
    </QueryScreen>
  )
}
