import { useState, type JSX } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { spacing, useLayout } from '../theme'
import type { ScreenProps } from './Screen'
import { ScreenFooter } from './ScreenFooter'
import { ScreenFrame } from './ScreenFrame'
import { ToastOutlet } from './ToastOutlet'

// Below the caret: the field's bottom padding and one line of error text.
const FOCUSED_FIELD_CLEARANCE = 48

/** A screen whose body is a scrolling column that keeps the focused field above the keyboard. */
export function ScrollScreen({ header, footer, children }: ScreenProps): JSX.Element {
  const insets = useSafeAreaInsets()
  const { columnPadding } = useLayout()
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <ScreenFrame>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: columnPadding }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ToastOutlet />
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardStickyView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
})
