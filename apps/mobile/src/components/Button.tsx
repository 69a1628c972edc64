import type { JSX } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { ActivityIndicator, TouchableRipple } from 'react-native-paper'

import { radii, sizes, spacing, TONES, useColors } from '../theme'
import type { IconComponent } from './icon-component'
import { Text } from './Text'

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: TONES.primary,
  warning: TONES.warning,
  destructive: TONES.error,
  text: { foreground: 'primary', background: null },
} as const

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANT_COLORS
  icon?: IconComponent
  isDisabled?: boolean
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

/** Built on TouchableRipple, because Paper's Button truncates its label at large text sizes. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): JSX.Element {
  const colors = useColors()
  const { foreground, background } = VARIANT_COLORS[variant]
  const labelColor = isDisabled ? 'onSurfaceVariant' : foreground
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background
          ? { backgroundColor: colors[isDisabled ? 'outlineVariant' : background] }
          : styles.textButton,
        style,
      ]}
    >
      <>
        {isLoading && <ActivityIndicator color={colors[labelColor]} size={18} />}
        {Icon && !isLoading && <Icon color={colors[labelColor]} size={20} />}
        <Text variant="bodyStrong" color={labelColor} isCentered style={styles.label}>
          {label}
        </Text>
      </>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  textButton: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
})
