import type { JSX } from 'react'
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'

import { textStyles, useColors, type ColorName, type TextVariant } from '../theme'

const MUTED_VARIANTS: readonly TextVariant[] = ['caption', 'label']
const DISPLAY_VARIANTS: readonly TextVariant[] = ['prompt', 'title']

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
}

export function Text({
  variant = 'body',
  color,
  isCentered,
  style,
  ...props
}: TextProps): JSX.Element {
  const colors = useColors()
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface')
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.4 : 2}
      {...props}
      style={[
        textStyles[variant],
        { color: colors[colorName] },
        isCentered && styles.centered,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } })
