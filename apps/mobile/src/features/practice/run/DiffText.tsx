import type { DiffSegment } from '@tallyword/core'
import type { JSX } from 'react'
import { Text, type TextStyle } from 'react-native'

interface DiffTextProps {
  segments: readonly DiffSegment[]
  differenceStyle: TextStyle
}

/** Inline spans that inherit the font of the text around them. */
export function DiffText({ segments, differenceStyle }: DiffTextProps): JSX.Element[] {
  return segments.map(({ text, isDifferent }, index) => (
    <Text key={index} style={isDifferent && differenceStyle}>
      {text}
    </Text>
  ))
}
