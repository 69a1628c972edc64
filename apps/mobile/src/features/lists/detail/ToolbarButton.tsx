import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import type { IconComponent } from '../../../components/icon-component'
import { Text } from '../../../components/Text'
import { radii, sizes, spacing, useColors } from '../../../theme'

interface ToolbarButtonProps {
  icon: IconComponent
  label: string
  onPress: () => void
}

export function ToolbarButton({ icon: Icon, label, onPress }: ToolbarButtonProps): JSX.Element {
  const colors = useColors()
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={onPress}
      style={styles.button}
    >
      <>
        <Icon color={colors.onSurfaceVariant} size={20} />
        <Text variant="small" color="onSurfaceVariant">
          {label}
        </Text>
      </>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
})
