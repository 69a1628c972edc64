import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { durationsMs, radii, useColors } from '../theme'
import { getRowLabel, RowContent, type RowContentProps } from './RowContent'

const THUMB_TRAVEL = 20

interface SwitchRowProps extends Omit<RowContentProps, 'trailing' | 'isDisabled'> {
  value: boolean
  onChange: (value: boolean) => void
}

/** The whole row is the control, which makes a larger touch target than a bare switch. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): JSX.Element {
  const colors = useColors()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) },
    ],
  }))
  return (
    <TouchableRipple
      role="switch"
      aria-label={getRowLabel(content)}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <RowContent
        {...content}
        trailing={
          <View
            style={[styles.track, { backgroundColor: value ? colors.primary : colors.outline }]}
          >
            <Animated.View
              style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]}
            />
          </View>
        }
      />
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderRadius: radii.pill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill },
})
