import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, spacing, useColors } from '../theme'

interface CardSegmentProps {
  index: number
  segmentCount: number
  children: ReactNode
}

/** One row of a card. A virtualised list draws a single card by wrapping each row in this. */
export function CardSegment({ index, segmentCount, children }: CardSegmentProps): JSX.Element {
  const colors = useColors()
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        index === 0 && styles.first,
        index === segmentCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  segment: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, marginHorizontal: spacing.lg },
})
