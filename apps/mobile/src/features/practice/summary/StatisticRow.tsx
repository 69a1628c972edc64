import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '../../../components/Card'
import { Text } from '../../../components/Text'
import { spacing, type ColorName } from '../../../theme'

export interface Statistic {
  value: string | number
  label: string
  color: ColorName
}

export function StatisticRow({ statistics }: { statistics: Statistic[] }): JSX.Element {
  return (
    <View style={styles.row}>
      {statistics.map(({ value, label, color }) => (
        <View key={label} accessible aria-label={`${value} ${label}`} style={styles.cell}>
          <Card style={styles.card}>
            <Text variant="title" color={color} isCentered>
              {value}
            </Text>
            <Text variant="caption" isCentered>
              {label}
            </Text>
          </Card>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  card: { flexGrow: 1, gap: 0, paddingHorizontal: spacing.sm, paddingVertical: 10 },
})
