import { FlashList } from '@shopify/flash-list'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { CardSegment } from '../../../components/CardSegment'
import { RowGroup } from '../../../components/RowGroup'
import { Section } from '../../../components/Section'
import { spacing, useLayout } from '../../../theme'
import { isAccountError } from '../account/is-account-error'
import { SendingAccountRow } from '../account/SendingAccountRow'
import { groupEntries } from './group-entries'
import type { QueueEntry } from './result-queue'
import { SentResultRow } from './SentResultRow'
import { UnsentResultCard } from './UnsentResultCard'

const UNSENT_GROUP_NAMES = ['waiting', 'handedOver'] as const

export function ResultsQueueList({ entries }: { entries: QueueEntry[] }): JSX.Element {
  const { t } = useTranslation()
  const { columnPadding } = useLayout()
  const groups = groupEntries(entries)
  const hasAccountError = groups.waiting.some(({ errorCode }) => isAccountError(errorCode))

  return (
    <FlashList
      data={groups.sent}
      keyExtractor={(entry) => entry.attemptId}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: columnPadding, paddingBottom: spacing.lg }}
      ListHeaderComponent={
        <View style={styles.header}>
          {hasAccountError && (
            <RowGroup>
              <SendingAccountRow />
            </RowGroup>
          )}
          {UNSENT_GROUP_NAMES.filter((name) => groups[name].length > 0).map((name) => (
            <Section key={name} title={t(`submission.queue.${name}`)}>
              {groups[name].map((entry) => (
                <UnsentResultCard key={entry.attemptId} entry={entry} />
              ))}
            </Section>
          ))}
          {groups.sent.length > 0 && <Section title={t('submission.queue.sent')} />}
        </View>
      }
      renderItem={({ item, index }) => (
        <CardSegment index={index} segmentCount={groups.sent.length}>
          <SentResultRow entry={item} />
        </CardSegment>
      )}
    />
  )
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } })
