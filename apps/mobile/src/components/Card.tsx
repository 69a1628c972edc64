import type { JSX, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { radii, spacing, useColors } from '../theme'

interface CardProps {
  children: ReactNode
  onPress?: () => void
  isDisabled?: boolean
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

export function Card({
  children,
  onPress,
  isDisabled,
  accessibilityLabel,
  style,
}: CardProps): JSX.Element {
  const colors = useColors()
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
    style,
  ]
  if (!onPress) return <View style={cardStyle}>{children}</View>
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={cardStyle}
    >
      <>{children}</>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm, borderRadius: radii.card, borderWidth: 1 },
})
