import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useRef, useState } from 'react'

export interface UnsavedChangesGuard {
  isConfirming: boolean
  confirmLeaving: () => void
  cancelLeaving: () => void
  /** Call it after a save, before navigating away. */
  allowLeaving: () => void
}

/** Holds back any button or gesture that leaves the screen while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation()
  const isLeavingAllowedRef = useRef(false)
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(action)
    else setBlockedAction(action)
  })

  return {
    isConfirming: blockedAction !== null,
    confirmLeaving: () => {
      setBlockedAction(null)
      if (blockedAction) navigation.dispatch(blockedAction)
    },
    cancelLeaving: () => setBlockedAction(null),
    allowLeaving: () => {
      isLeavingAllowedRef.current = true
    },
  }
}
