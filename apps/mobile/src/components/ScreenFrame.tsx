import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useColors } from '../theme'

/** The page background and the vertical safe area. */
export function ScreenFrame({ children }: { children: ReactNode }): JSX.Element {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ frame: { flex: 1 } })
