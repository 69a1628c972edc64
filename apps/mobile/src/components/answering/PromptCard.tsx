import type { AnswerHint, LanguagePair } from '@tallyword/core'
import { fontSizes } from '@tallyword/tokens'
import { useEffect, useState, type JSX, type ReactNode } from 'react'
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { FadeInRight } from 'react-native-reanimated'

import { durationsMs, sizes, spacing, useLayout } from '../../theme'
import { Card } from '../Card'
import { Pill } from '../Pill'
import { Text } from '../Text'
import { formatHint, formatInstruction } from './format-question'
import { getPromptFontSize, LINE_HEIGHT_RATIO } from './prompt-font-size'

const TABLET_FONT_SIZE = 56
const MAX_FONT_SCALE = 1.4
/** A lower card puts the pills beside the prompt. */
const MIN_COLUMN_HEIGHT = 120
/** A lower card leaves out the instruction. */
const MIN_INSTRUCTION_HEIGHT = 80
const INSTRUCTION_HEIGHT = 20
const PILL_ROW_HEIGHT = 32

const SLIDE_IN = FadeInRight.duration(durationsMs.short)

interface PromptCardProps {
  /** The prompt slides in and is announced each time this changes, also if its text is the same. */
  questionIndex: number
  prompt: string
  languagePair: LanguagePair
  hint: AnswerHint | null
  /** A further pill, shown with the hint. */
  children?: ReactNode
}

/** Fills the free height. A long prompt steps down in size, and scrolls if it still overflows. */
export function PromptCard({
  questionIndex,
  prompt,
  languagePair,
  hint,
  children,
}: PromptCardProps): JSX.Element {
  const { isTablet } = useLayout()
  const { width, height, fontScale } = useWindowDimensions()
  const [cardSize, setCardSize] = useState({ width, height })
  const instruction = formatInstruction(languagePair)
  const hintText = hint && formatHint(hint)
  const announcement = [prompt, instruction, hintText].filter(Boolean).join('. ')
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement)
  }, [announcement, questionIndex])

  const isColumn = cardSize.height >= MIN_COLUMN_HEIGHT
  const hasInstruction = cardSize.height >= MIN_INSTRUCTION_HEIGHT
  const reservedHeight =
    spacing.sm + (hasInstruction ? INSTRUCTION_HEIGHT : 0) + (isColumn ? PILL_ROW_HEIGHT : 0)
  const textScale = Math.min(fontScale, MAX_FONT_SCALE)
  const textArea = {
    width: (cardSize.width - 2 * spacing.lg) / textScale,
    height: cardSize.height / textScale - reservedHeight,
  }
  const columnFontSize = isTablet ? TABLET_FONT_SIZE : fontSizes.prompt
  const fontSize = getPromptFontSize(prompt, textArea, isColumn ? columnFontSize : fontSizes.title)
  return (
    <View style={styles.container} onLayout={(event) => setCardSize(event.nativeEvent.layout)}>
      <Card style={styles.card}>
        <ScrollView
          key={questionIndex}
          keyboardShouldPersistTaps="always"
          persistentScrollbar
          contentContainerStyle={styles.scrollContent}
        >
          <Animated.View entering={SLIDE_IN} style={styles.question}>
            {hasInstruction && (
              <Text variant="label" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {instruction}
              </Text>
            )}
            <View style={isColumn ? styles.question : styles.row}>
              <Text
                role="heading"
                variant="prompt"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                isCentered
                style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
              >
                {prompt}
              </Text>
              <View style={styles.row}>
                {hintText !== null && <Pill tone="primary" label={hintText} />}
                {children}
              </View>
            </View>
          </Animated.View>
        </ScrollView>
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: sizes.touchTarget },
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  scrollContent: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  question: { gap: spacing.xs },
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
})
