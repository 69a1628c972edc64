import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, spacing, useToneColors, type Tone } from '../theme'
import type { IconComponent } from './icon-component'
import { Text } from './Text'

interface PillProps {
  label: string
  tone?: Tone
  icon?: IconComponent
  /** Content before the label, for what an icon cannot express. */
  leading?: ReactNode
  accessibilityLabel?: string
}

export function Pill({
  label,
  tone = 'neutral',
  icon: Icon,
  leading,
  accessibilityLabel,
}: PillProps): JSX.Element {
  const { color, backgroundColor } = useToneColors(tone)
  return (
    <View accessible aria-label={accessibilityLabel} style={[styles.pill, { backgroundColor }]}>
      {Icon && <Icon color={color} size={14} />}
      {leading}
      <Text variant="captionStrong" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
})
