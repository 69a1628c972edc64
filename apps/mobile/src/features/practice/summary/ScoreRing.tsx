import { useEffect, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'

import { Text } from '../../../components/Text'
import { useAnnouncement } from '../../../hooks/use-announcement'
import { durationsMs, useColors } from '../../../theme'

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

const DIAMETER = 140
const STROKE_WIDTH = 12
const CIRCLE = { cx: DIAMETER / 2, cy: DIAMETER / 2, r: (DIAMETER - STROKE_WIDTH) / 2 }
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r

interface ScoreRingProps {
  correctCount: number
  answerCount: number
}

export function ScoreRing({ correctCount, answerCount }: ScoreRingProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const label = t('practice.summary.score', { correctCount, answerCount })
  useAnnouncement(label)

  const filledFraction = useSharedValue(0)
  useEffect(() => {
    filledFraction.set(withTiming(correctCount / answerCount, { duration: durationsMs.long }))
  }, [filledFraction, correctCount, answerCount])
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - filledFraction.get()),
  }))

  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={DIAMETER} height={DIAMETER} fill="none" strokeWidth={STROKE_WIDTH}>
          <Circle {...CIRCLE} stroke={colors.outlineVariant} />
          {correctCount > 0 && (
            <AnimatedCircle
              {...CIRCLE}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <Text variant="prompt">{correctCount}</Text>
      <Text variant="caption" maxFontSizeMultiplier={1.4}>
        {t('practice.summary.scoreTotal', { answerCount })}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})
