import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import Animated, { FadeIn } from 'react-native-reanimated'

import { durationsMs, spacing } from '../theme'

// Most loads end within the delay, so the spinner does not flash.
const DELAYED_FADE_IN = FadeIn.delay(durationsMs.long)

export function Spinner(): JSX.Element {
  const { t } = useTranslation()
  return (
    <Animated.View entering={DELAYED_FADE_IN} style={styles.container}>
      <ActivityIndicator size={36} aria-label={t('common.loading')} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
})
