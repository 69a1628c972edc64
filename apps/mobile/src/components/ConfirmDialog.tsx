import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { radii, spacing } from '../theme'
import { Button } from './Button'
import { ButtonRow } from './ButtonRow'
import { Modal } from './Modal'
import { Text } from './Text'

const MAX_WIDTH = 400

interface ConfirmDialogProps {
  isVisible: boolean
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  onConfirm: () => void
  onCancel: () => void
  children?: ReactNode
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): JSX.Element {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const windowSize = useWindowDimensions()
  const width = Math.min(MAX_WIDTH, windowSize.width - 2 * spacing.lg)
  const maxHeight = windowSize.height - insets.top - insets.bottom - 2 * spacing.lg
  return (
    <Modal
      isVisible={isVisible}
      onDismiss={onCancel}
      wrapperStyle={styles.wrapper}
      surfaceStyle={styles.surface}
    >
      <View role="alertdialog" aria-label={title} style={[styles.dialog, { width, maxHeight }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{message}</Text>
          {children}
        </ScrollView>
        <ButtonRow>
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </ButtonRow>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center' },
  surface: { borderRadius: radii.sheet },
  dialog: { gap: spacing.xl, padding: spacing.xl },
  content: { gap: spacing.sm },
})
