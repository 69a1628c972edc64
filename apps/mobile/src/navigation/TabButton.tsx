import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import type { IconComponent } from '../components/icon-component'
import { Text } from '../components/Text'
import { radii, spacing, useColors } from '../theme'

interface TabButtonProps {
  icon: IconComponent
  label: string
  isSelected: boolean
  onPress: () => void
}

export function TabButton({ icon: Icon, label, isSelected, onPress }: TabButtonProps): JSX.Element {
  const colors = useColors()
  const colorName = isSelected ? 'primary' : 'onSurfaceVariant'
  const backgroundColor = isSelected ? colors.primaryContainer : colors.surface
  return (
    <TouchableRipple
      borderless
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <>
        <View style={[styles.indicator, { backgroundColor }]}>
          <Icon color={colors[colorName]} size={22} />
        </View>
        <Text variant="small" color={colorName} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    maxWidth: 180,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  indicator: { paddingHorizontal: 20, paddingVertical: spacing.xs, borderRadius: radii.pill },
})
