import { canHandOverResult } from '@tallyword/core'
import User from 'lucide-react-native/icons/user-round'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { RowContent } from '../../../components/RowContent'
import { RowGroup } from '../../../components/RowGroup'
import { spacing } from '../../../theme'
import { HandOverButtons } from '../HandOverButtons'
import { SendStatusRow } from '../SendStatusRow'
import { formatEntryDescription } from './format-entry'
import type { QueueEntry } from './result-queue'

export function UnsentResultCard({ entry }: { entry: QueueEntry }): JSX.Element {
  return (
    <RowGroup>
      <RowContent
        icon={User}
        title={entry.studentName}
        description={formatEntryDescription(entry)}
      />
      <SendStatusRow entry={entry} />
      {canHandOverResult(entry) && (
        <View style={styles.buttons}>
          <HandOverButtons entry={entry} variant="tonal" />
        </View>
      )}
    </RowGroup>
  )
}

const styles = StyleSheet.create({ buttons: { padding: spacing.md } })
