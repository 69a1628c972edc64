import type { WordPair } from '@tallyword/core'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '../../../components/Text'
import { spacing } from '../../../theme'

export function PairRow({ pair }: { pair: WordPair }): JSX.Element {
  return (
    <View accessible style={styles.row}>
      <Text variant="bodyStrong" style={styles.cell}>
        {pair.prompt}
      </Text>
      <Text color="onSurfaceVariant" style={styles.cell}>
        {pair.answer}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // Right-to-left words line up with the other rows.
  cell: { flex: 1, textAlign: 'left' },
})
