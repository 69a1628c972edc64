import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing, useLayout } from '../../theme'
import { Screen, type ScreenProps } from '../Screen'

/** Fits a `PromptCard` and `AnswerControls` into the height that the keyboard leaves. */
export function AnswerScreen({ header, children }: Omit<ScreenProps, 'footer'>): JSX.Element {
  const { columnPadding } = useLayout()
  return (
    <Screen header={header}>
      <View style={[styles.column, { paddingHorizontal: columnPadding }]}>{children}</View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm, paddingBottom: spacing.sm },
})
