import { createContext, useCallback, useState, type JSX, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useRequiredContext } from '../hooks/use-required-context'

/** Returns the function that unregisters the modal. */
type RegisterModal = () => () => void

const RegisterModalContext = createContext<RegisterModal | null>(null)

/**
 * Hides `children` from screen readers while a modal is registered. Paper's Modal sets only
 * accessibilityViewIsModal, which Android ignores.
 */
export function ModalBackground({ children }: { children: ReactNode }): JSX.Element {
  const [modalCount, setModalCount] = useState(0)
  const registerModal = useCallback(() => {
    setModalCount((count) => count + 1)
    return () => setModalCount((count) => count - 1)
  }, [])

  return (
    <RegisterModalContext value={registerModal}>
      {/* If this view were flattened, changing aria-hidden would reparent the navigator. */}
      <View collapsable={false} aria-hidden={modalCount > 0} style={styles.background}>
        {children}
      </View>
    </RegisterModalContext>
  )
}

export function useRegisterModal(): RegisterModal {
  return useRequiredContext(RegisterModalContext, 'RegisterModalContext')
}

const styles = StyleSheet.create({ background: { flex: 1 } })
