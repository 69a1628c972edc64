import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Bar } from 'react-native-progress'
import { useReducedMotion } from 'react-native-reanimated'

import { durationsMs, spacing, useColors } from '../../theme'
import { Text } from '../Text'

const BAR_HEIGHT = 10

interface RunProgressProps {
  /** From 0 to 1. */
  progress: number
  label: string
}

export function RunProgress({ progress, label }: RunProgressProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const isMotionReduced = useReducedMotion()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('practice.answering.progress')}
      aria-valuetext={label}
      style={styles.row}
    >
      <Bar
        progress={progress}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={colors.primary}
        unfilledColor={colors.outlineVariant}
        animated={!isMotionReduced}
        animationType="timing"
        animationConfig={{ duration: durationsMs.long }}
        useNativeDriver
        style={styles.bar}
      />
      <Text variant="captionStrong" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  bar: { flex: 1 },
})
