import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import type { JSX } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Text } from '../../../components/Text'
import { useAnnouncement } from '../../../hooks/use-announcement'
import {
  radii,
  spacing,
  useColors,
  useLayout,
  useToneColors,
  type TextVariant,
} from '../../../theme'
import { describeFeedback } from './describe-feedback'
import { DiffText } from './DiffText'
import type { Feedback } from './run-state'

const MAX_TITLE_VARIANT_LENGTH = 16
const MAX_HEADING_VARIANT_LENGTH = 60

function getAnswerVariant(answer: string): TextVariant {
  if (answer.length <= MAX_TITLE_VARIANT_LENGTH) return 'title'
  return answer.length <= MAX_HEADING_VARIANT_LENGTH ? 'heading' : 'bodyStrong'
}

export function FeedbackCard({ feedback }: { feedback: Feedback }): JSX.Element {
  const colors = useColors()
  const { isNarrow } = useLayout()
  const { color, backgroundColor } = useToneColors(feedback.isCorrect ? 'success' : 'error')
  const Icon = feedback.isCorrect ? CircleCheck : CircleX
  const { expectedAnswer, givenAnswer } = feedback.comparison
  const { title, note, diff } = describeFeedback(feedback)
  const spokenNote = diff ? `${note} ${givenAnswer}` : note
  useAnnouncement([`${title}: ${expectedAnswer}`, spokenNote].filter(Boolean).join('. '))

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      persistentScrollbar
      style={[styles.card, { backgroundColor }]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.titleRow}>
        <Icon color={color} size={20} />
        <Text variant="cardTitle" maxFontSizeMultiplier={1.4} style={[styles.title, { color }]}>
          {title}
        </Text>
      </View>
      <Text variant={getAnswerVariant(expectedAnswer)}>
        {diff ? (
          <DiffText
            segments={diff.expectedSegments}
            differenceStyle={{ color: colors.surface, backgroundColor: colors.success }}
          />
        ) : (
          expectedAnswer
        )}
      </Text>
      {note !== undefined && (
        <Text variant={isNarrow ? 'caption' : 'body'} color="onSurfaceVariant">
          {note}{' '}
          {diff && (
            <DiffText
              segments={diff.givenSegments}
              differenceStyle={{ color: colors.error, textDecorationLine: 'line-through' }}
            />
          )}
        </Text>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 0, borderRadius: radii.card },
  content: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
})
