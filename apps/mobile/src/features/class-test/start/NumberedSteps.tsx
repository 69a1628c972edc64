import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { Pill } from '../../../components/Pill'
import { Text } from '../../../components/Text'
import { spacing } from '../../../theme'

export function NumberedSteps({ steps }: { steps: readonly string[] }): JSX.Element {
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Pill label={String(index + 1)} />
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md },
  // Aligns the number with the icon tile of a row above, and the text with that row's title.
  step: { flexDirection: 'row', alignItems: 'center', gap: 18, paddingLeft: 6 },
  text: { flex: 1 },
})
