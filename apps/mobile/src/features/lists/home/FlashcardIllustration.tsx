import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { G, Rect, Text } from 'react-native-svg'

import { fontFamilies, radii, useColors, useLayout } from '../../../theme'

const WIDTH = 250
const HEIGHT = 180
const CARD_SHAPE = { width: 170, height: 106, rx: radii.card }
const WORD_STYLE = { fontFamily: fontFamilies.strong, fontSize: 26, textAnchor: 'middle' } as const

export function FlashcardIllustration(): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const scale = useLayout().isNarrow ? 0.45 : 1
  return (
    <View aria-hidden>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G transform="translate(78 50) rotate(8)">
          <Rect {...CARD_SHAPE} fill={colors.warningContainer} />
          <Text {...WORD_STYLE} x={108} y={82} fill={colors.warning}>
            {t('lists.empty.sampleAnswer')}
          </Text>
        </G>
        <G transform="translate(2 22) rotate(-7)">
          <Rect
            {...CARD_SHAPE}
            fill={colors.surface}
            stroke={colors.outlineVariant}
            strokeWidth={1.5}
          />
          <Text {...WORD_STYLE} x={85} y={62} fill={colors.onSurface}>
            {t('lists.empty.samplePrompt')}
          </Text>
        </G>
      </Svg>
    </View>
  )
}
