import type { JSX } from 'react'
import { StyleSheet } from 'react-native'

import { spacing, useLayout } from '../theme'
import { Text } from './Text'

export function TabHeader({ title }: { title: string }): JSX.Element {
  const { columnPadding } = useLayout()
  return (
    <Text
      role="heading"
      variant="title"
      style={[styles.title, { paddingHorizontal: columnPadding }]}
    >
      {title}
    </Text>
  )
}

const styles = StyleSheet.create({ title: { paddingTop: spacing.lg, paddingBottom: spacing.sm } })
