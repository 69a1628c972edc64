import Check from 'lucide-react-native/icons/check'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { radii, useColors } from '../theme'
import { getRowLabel, RowContent, type RowContentProps } from './RowContent'

interface ChoiceRowProps extends Omit<RowContentProps, 'trailing'> {
  role: 'radio' | 'checkbox'
  isChecked: boolean
  onPress: () => void
}

export function ChoiceRow({ role, isChecked, onPress, ...content }: ChoiceRowProps): JSX.Element {
  const colors = useColors()
  const indicatorColors = isChecked
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.outline }
  return (
    <TouchableRipple
      role={role}
      aria-label={getRowLabel(content)}
      aria-checked={isChecked}
      disabled={content.isDisabled}
      onPress={() => onPress()}
    >
      <RowContent
        {...content}
        trailing={
          <View style={[styles.indicator, styles[role], indicatorColors]}>
            {isChecked && <Check color={colors.onPrimary} size={16} strokeWidth={3} />}
          </View>
        }
      />
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  indicator: {
    width: 24,
    height: 24,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: 7 },
})
