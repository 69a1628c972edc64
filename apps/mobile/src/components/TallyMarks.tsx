import type { JSX } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { durationsMs } from '../theme'

const AnimatedPath = Animated.createAnimatedComponent(Path)

const VIEW_BOX_HEIGHT = 20
const STROKE_SPACING = 5
const STROKES = [
  { path: 'M3.5 3l-1.5 14', length: 15 },
  { path: 'M8.5 3l-1.5 14', length: 15 },
  { path: 'M13.5 3l-1.5 14', length: 15 },
  { path: 'M18.5 3l-1.5 14', length: 15 },
  { path: 'M-1 14l22.5-8', length: 24 },
]
const CROSS_STROKE_OVERHANG = 2.5

interface TallyStrokeProps {
  path: string
  length: number
  isDrawn: boolean
}

function TallyStroke({ path, length, isDrawn }: TallyStrokeProps): JSX.Element {
  const progress = useDerivedValue(() =>
    withTiming(isDrawn ? 1 : 0, { duration: durationsMs.long }),
  )
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.value),
    strokeOpacity: progress.value,
  }))
  return <AnimatedPath d={path} strokeDasharray={[length, length]} animatedProps={animatedProps} />
}

interface TallyMarksProps {
  count: number
  color: string
  size: number
  /** Draws or removes a stroke when `count` changes. Leave it off in recycled list rows. */
  isAnimated?: boolean
}

/** Draws `count` as tally strokes, five at most. */
export function TallyMarks({ count, color, size, isAnimated }: TallyMarksProps): JSX.Element {
  const overhang = count >= STROKES.length ? CROSS_STROKE_OVERHANG : 0
  const viewBoxWidth = Math.min(count, STROKES.length - 1) * STROKE_SPACING + 2 * overhang + 0.5
  return (
    <View aria-hidden>
      <Svg
        width={(viewBoxWidth * size) / VIEW_BOX_HEIGHT}
        height={size}
        viewBox={`${-overhang} 0 ${viewBoxWidth} ${VIEW_BOX_HEIGHT}`}
        stroke={color}
        strokeWidth={2.2}
        strokeLinecap="round"
      >
        {isAnimated
          ? STROKES.map((stroke, index) => (
              <TallyStroke key={stroke.path} {...stroke} isDrawn={index < count} />
            ))
          : STROKES.slice(0, count).map(({ path }) => <Path key={path} d={path} />)}
      </Svg>
    </View>
  )
}
