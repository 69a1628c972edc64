import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'

import { useKeyboardDismissal } from '../hooks/use-keyboard-dismissal'
import { radii, spacing, useColors } from '../theme'
import { Button } from './Button'
import { ButtonRow } from './ButtonRow'
import { Text } from './Text'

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

/** Drawn inside the app's window: a native dialog takes the focus, which a class test would log. */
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
  const colors = useColors()
  useKeyboardDismissal(isVisible)
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        <View
          role="alertdialog"
          aria-label={title}
          style={[styles.dialog, { backgroundColor: colors.surface }]}
        >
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
    </Portal>
  )
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', padding: spacing.lg },
  container: { width: '100%', maxWidth: 400, maxHeight: '100%', shadowOpacity: 0 },
  dialog: { flexShrink: 1, gap: spacing.xl, padding: spacing.xl, borderRadius: radii.sheet },
  content: { gap: spacing.sm },
})
