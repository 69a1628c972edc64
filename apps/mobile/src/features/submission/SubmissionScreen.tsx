import { canHandOverResult } from '@tallyword/core'
import { useLocalSearchParams } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import { useEffect, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { QueryScreen } from '../../components/QueryScreen'
import { RowContent } from '../../components/RowContent'
import { RowGroup } from '../../components/RowGroup'
import { ScrollScreen } from '../../components/ScrollScreen'
import { spacing } from '../../theme'
import { LockStatusRow } from './LockStatusRow'
import { useQueueEntry } from './queries'
import type { QueueEntry } from './queue/result-queue'
import { useResultQueue } from './queue/use-result-queue'
import { SendStatusRow } from './SendStatusRow'
import { SubmissionActions } from './SubmissionActions'
import { SubmissionHeadline } from './SubmissionHeadline'

function isAwaitingRetry(entry: QueueEntry): boolean {
  return entry.state === 'queued' && !canHandOverResult(entry)
}

export function SubmissionScreen(): JSX.Element {
  const { t } = useTranslation()
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>()
  const queue = useResultQueue()
  const entryQuery = useQueueEntry(attemptId)

  useEffect(() => {
    void queue.sendResults((entry) => entry.state === 'finished')
  }, [queue, attemptId])

  return (
    <QueryScreen query={entryQuery} header={null}>
      {(entry) => (
        <ScrollScreen footer={<SubmissionActions entry={entry} />}>
          <View style={styles.content}>
            <SubmissionHeadline entry={entry} />
            <RowGroup>
              <RowContent
                icon={Check}
                tone="success"
                title={t('submission.saved.title')}
                description={t(
                  `submission.saved.${isAwaitingRetry(entry) ? 'keepAppOpen' : 'description'}`,
                )}
              />
              <SendStatusRow entry={entry} />
              <LockStatusRow isFirstSendPending={entry.state === 'finished'} />
            </RowGroup>
          </View>
        </ScrollScreen>
      )}
    </QueryScreen>
  )
}

const styles = StyleSheet.create({ content: { marginVertical: 'auto', gap: spacing.lg } })
