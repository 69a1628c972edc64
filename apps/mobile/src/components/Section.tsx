import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../theme'
import { Text } from './Text'

export function Section({ title, children }: { title: string; children?: ReactNode }): JSX.Element {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label">
        {title}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ section: { marginTop: spacing.sm, gap: spacing.md } })
