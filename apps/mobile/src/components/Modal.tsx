import { useNavigation } from 'expo-router'
import { useEffect, type JSX, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, type ViewStyle } from 'react-native'
import { Modal as PaperModal, Portal } from 'react-native-paper'

import { useRegisterModal } from '../providers/ModalBackground'
import { useColors } from '../theme'

interface ModalProps {
  isVisible: boolean
  onDismiss: () => void
  /** Positions the surface in the window. */
  wrapperStyle: ViewStyle
  /** On iOS Paper splits this style over two views, so set the size on `children` instead. */
  surfaceStyle: ViewStyle
  children: ReactNode
}

/** Drawn inside the app's window: a native modal takes the focus, which a class test would log. */
export function Modal({
  isVisible,
  onDismiss,
  wrapperStyle,
  surfaceStyle,
  children,
}: ModalProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const navigation = useNavigation()
  const registerModal = useRegisterModal()

  useEffect(() => {
    if (!isVisible) return
    // The keyboard would cover the modal.
    Keyboard.dismiss()
    return registerModal()
  }, [isVisible, registerModal])

  // The portal is above the navigator, so it would also cover a screen that a link opens.
  useEffect(() => {
    if (isVisible) return navigation.addListener('blur', onDismiss)
  }, [isVisible, navigation, onDismiss])

  return (
    <Portal>
      <PaperModal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={wrapperStyle}
        contentContainerStyle={[surfaceStyle, { backgroundColor: colors.surface }]}
      >
        {children}
      </PaperModal>
    </Portal>
  )
}
