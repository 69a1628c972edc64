import X from 'lucide-react-native/icons/x'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { radii, spacing } from '../theme'
import { IconButton } from './IconButton'
import { Modal } from './Modal'
import { Text } from './Text'

const MAX_WIDTH = 560

interface SheetProps {
  isVisible: boolean
  title: string
  onDismiss: () => void
  /** Set it for a sheet with a text field, so that the field can scroll above the keyboard. */
  isFullHeight?: boolean
  /** Unpadded and scrollable. Rendered in a portal, outside the navigator's contexts. */
  children: ReactNode
}

export function Sheet({
  isVisible,
  title,
  onDismiss,
  isFullHeight,
  children,
}: SheetProps): JSX.Element {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const windowSize = useWindowDimensions()
  const width = Math.min(MAX_WIDTH, windowSize.width)
  const maxHeight = windowSize.height - insets.top - 2 * spacing.xl
  return (
    <Modal
      isVisible={isVisible}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      surfaceStyle={styles.surface}
    >
      <View
        role="dialog"
        aria-label={title}
        style={isFullHeight ? { width, height: maxHeight } : { width, maxHeight }}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onDismiss} />
        </View>
        <KeyboardAwareScrollView
          alwaysBounceVertical={false}
          bottomOffset={spacing.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        >
          {children}
        </KeyboardAwareScrollView>
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', justifyContent: 'flex-end', marginBottom: 0 },
  surface: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
})
