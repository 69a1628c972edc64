import { createContext, useContext, useEffect, useState, type JSX, type ReactNode } from 'react'

import { useAnnouncement } from '../hooks/use-announcement'
import { useRequiredContext } from '../hooks/use-required-context'

const TOAST_DURATION_MS = 5000
const ACTION_TOAST_DURATION_MS = 10_000

interface Toast {
  message: string
  action?: { label: string; onPress: () => void }
}

interface ToastControls {
  showToast: (toast: Toast) => void
  hideToast: () => void
}

const CurrentToastContext = createContext<Toast | null>(null)
const ToastControlsContext = createContext<ToastControls | null>(null)

export function ToastProvider({ children }: { children: ReactNode }): JSX.Element {
  const [toast, setToast] = useState<Toast | null>(null)
  const [controls] = useState<ToastControls>({
    showToast: setToast,
    hideToast: () => setToast(null),
  })
  useAnnouncement(toast?.message)

  useEffect(() => {
    if (!toast) return
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS
    const timeoutId = setTimeout(() => setToast(null), durationMs)
    return () => clearTimeout(timeoutId)
  }, [toast])

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  )
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext, 'ToastControlsContext')
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext)
}
