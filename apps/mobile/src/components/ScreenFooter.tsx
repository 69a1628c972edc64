import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing, useColors, useLayout } from '../theme'

export function ScreenFooter({ children }: { children: ReactNode }): JSX.Element {
  const colors = useColors()
  const { columnPadding } = useLayout()
  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: colors.background, paddingHorizontal: columnPadding },
      ]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
})
