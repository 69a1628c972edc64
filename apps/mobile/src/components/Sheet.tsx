import X from 'lucide-react-native/icons/x'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useKeyboardDismissal } from '../hooks/use-keyboard-dismissal'
import { radii, spacing, useColors } from '../theme'
import { IconButton } from './IconButton'
import { Text } from './Text'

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
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const maxHeight = useWindowDimensions().height - insets.top - 2 * spacing.xl
  useKeyboardDismissal(isVisible)
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            { backgroundColor: colors.surface },
            isFullHeight ? { height: maxHeight } : { maxHeight },
          ]}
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
    </Portal>
  )
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', justifyContent: 'flex-end', marginBottom: 0 },
  container: { width: '100%', maxWidth: 560, shadowOpacity: 0 },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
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
