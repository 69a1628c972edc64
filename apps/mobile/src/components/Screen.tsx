import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ScreenFooter } from './ScreenFooter'
import { ScreenFrame } from './ScreenFrame'
import { ToastOutlet } from './ToastOutlet'

export interface ScreenProps {
  header?: ReactNode
  /** The main buttons. They stay above the keyboard and inside the safe area. */
  footer?: ReactNode
  children: ReactNode
}

/** A screen whose unpadded body shrinks above the keyboard. For lists and fixed layouts. */
export function Screen({ header, footer, children }: ScreenProps): JSX.Element {
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <ScreenFrame>
        {header}
        <View style={styles.fill}>{children}</View>
        <ToastOutlet />
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </ScreenFrame>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
