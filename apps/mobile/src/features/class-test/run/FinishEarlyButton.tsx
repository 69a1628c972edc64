import { countUnansweredItems } from '@tallyword/core'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button } from '../../../components/Button'
import { ConfirmDialog } from '../../../components/ConfirmDialog'
import { spacing } from '../../../theme'
import type { AttemptStore } from '../attempt-store'

interface FinishEarlyButtonProps {
  store: AttemptStore
  onConfirm: () => void
}

export function FinishEarlyButton({ store, onConfirm }: FinishEarlyButtonProps): JSX.Element {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const [unansweredCount, setUnansweredCount] = useState(0)

  function requestConfirmation(): void {
    setUnansweredCount(countUnansweredItems(store.getAttempt()))
    setIsConfirming(true)
  }

  return (
    <>
      <Button
        variant="text"
        label={t('classTest.run.finish')}
        onPress={requestConfirmation}
        style={styles.button}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('classTest.run.confirmTitle')}
        message={t('classTest.run.confirmMessage', { count: unansweredCount })}
        confirmLabel={t('classTest.run.confirmFinish')}
        cancelLabel={t('classTest.run.cancelFinish')}
        onConfirm={onConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}

// The touch target extends into the header's gap and padding, so the label aligns with the column.
const styles = StyleSheet.create({ button: { marginHorizontal: -spacing.md } })
