import { useMutation } from '@tanstack/react-query'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '../../../components/Button'
import { Sheet } from '../../../components/Sheet'
import { Text } from '../../../components/Text'
import { useDependencies } from '../../../platform/dependencies'
import { spacing } from '../../../theme'
import { NumberedSteps } from './NumberedSteps'

/** How to turn on this device's kind of lock, and how to enable it the first time. */
export function LockInstructions(): JSX.Element {
  const { t } = useTranslation()
  const { lockKind, requestLock } = useDependencies().guidedMode
  const [isSetupVisible, setIsSetupVisible] = useState(false)
  const lockRequest = useMutation({
    mutationFn: () => requestLock(),
    meta: { errorMessage: t('classTest.lock.requestError') },
  })
  const lockText = t(`classTest.lock.${lockKind}`, { returnObjects: true })

  return (
    <View style={styles.column}>
      <NumberedSteps steps={lockText.steps} />
      {lockKind === 'screenPinning' && (
        <Button
          variant="tonal"
          icon={LockKeyhole}
          label={t('classTest.lock.request')}
          onPress={() => lockRequest.mutate()}
          style={styles.afterSteps}
        />
      )}
      <Button
        variant="text"
        label={t('classTest.lock.showSetup')}
        onPress={() => setIsSetupVisible(true)}
        style={styles.setupButton}
      />
      <Sheet
        isVisible={isSetupVisible}
        title={lockText.setupTitle}
        onDismiss={() => setIsSetupVisible(false)}
      >
        <View style={styles.column}>
          <NumberedSteps steps={lockText.setupSteps} />
          <Text variant="caption" style={styles.afterSteps}>
            {t('classTest.lock.setupFallback')}
          </Text>
        </View>
      </Sheet>
    </View>
  )
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  afterSteps: { marginTop: spacing.md },
  setupButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
})
