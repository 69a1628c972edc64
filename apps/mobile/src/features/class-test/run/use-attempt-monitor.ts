import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDependencies } from '../../../platform/dependencies'
import { observeLock } from '../../../platform/observe-lock'
import { useToast } from '../../../providers/ToastProvider'
import type { AttemptStore } from '../attempt-store'

export type RunStatus = 'locked' | 'unlocked' | 'unsaved'

const CHECKPOINT_INTERVAL_MS = 2000

/** Saves each deviation as it happens, and the draft and the elapsed time at an interval. */
export function useAttemptMonitor(store: AttemptStore): RunStatus {
  const { t } = useTranslation()
  const { appFocus, guidedMode } = useDependencies()
  const { showToast } = useToast()
  const [isLocked, setIsLocked] = useState(true)
  const [isSaved, setIsSaved] = useState(true)

  useEffect(() => {
    // The store keeps a change that failed to save, and the next checkpoint writes it again.
    function trackWrite(write: Promise<void>): void {
      write.then(() => setIsSaved(true)).catch(() => setIsSaved(false))
    }

    const intervalId = setInterval(() => trackWrite(store.saveCheckpoint()), CHECKPOINT_INTERVAL_MS)
    const unsubscribeFromFocus = appFocus.onChange((isFocused) => {
      trackWrite(store.saveFocusChange(isFocused))
    })
    // The write for the initial lock state also commits the deviations of a relaunch.
    const unsubscribeFromLock = observeLock(guidedMode, (isActive) => {
      trackWrite(store.saveLockState(isActive))
      setIsLocked(isActive)
      if (!isActive) showToast({ message: t('classTest.run.lockOff') })
    })
    return () => {
      clearInterval(intervalId)
      unsubscribeFromFocus()
      unsubscribeFromLock()
    }
  }, [appFocus, guidedMode, showToast, store, t])

  if (!isSaved) return 'unsaved'
  return isLocked ? 'locked' : 'unlocked'
}
