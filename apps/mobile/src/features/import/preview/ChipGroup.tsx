import type { JSX } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { Section } from '../../../components/Section'
import { Text } from '../../../components/Text'
import { radii, sizes, spacing, useColors } from '../../../theme'

const MAX_THREE_COLUMN_FONT_SCALE = 1.2

interface ChipGroupProps<Value> {
  label: string
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): JSX.Element {
  const colors = useColors()
  const hasLargeText = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE
  const widthStyle = hasLargeText ? styles.twoColumns : styles.threeColumns

  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => {
          const isChecked = option.value === value
          const backgroundColor = isChecked ? colors.primary : colors.surfaceVariant
          return (
            <TouchableRipple
              key={option.value}
              borderless
              role="radio"
              aria-label={`${label}: ${option.label}`}
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={[styles.chip, widthStyle, { backgroundColor }]}
            >
              <Text
                variant="captionStrong"
                color={isChecked ? 'onPrimary' : 'onSurface'}
                isCentered
                numberOfLines={2}
              >
                {option.label}
              </Text>
            </TouchableRipple>
          )
        })}
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  twoColumns: { flexBasis: '45%', maxWidth: '49%' },
  threeColumns: { flexBasis: '30%', maxWidth: '32.5%' },
  chip: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
  },
})
