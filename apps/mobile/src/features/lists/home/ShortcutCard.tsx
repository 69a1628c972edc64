import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { Card } from '../../../components/Card'
import type { IconComponent } from '../../../components/icon-component'
import { IconTile } from '../../../components/IconTile'
import { Text } from '../../../components/Text'
import { spacing, type Tone } from '../../../theme'

const MIN_CARD_WIDTH = 88

interface ShortcutCardProps {
  icon: IconComponent
  tone: Tone
  label: string
  /** Disables the card, and is shown under the label. */
  disabledReason?: string
  onPress: () => void
}

export function ShortcutCard({
  icon,
  tone,
  label,
  disabledReason,
  onPress,
}: ShortcutCardProps): JSX.Element {
  const { fontScale } = useWindowDimensions()
  const isDisabled = disabledReason !== undefined
  return (
    <Card
      accessibilityLabel={isDisabled ? `${label}, ${disabledReason}` : label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />
      <Text
        variant="captionStrong"
        color={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
        style={styles.label}
      >
        {label}
      </Text>
      {isDisabled && (
        <Text variant="small" color="onSurfaceVariant">
          {disabledReason}
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  label: { marginTop: spacing.xs },
})
