import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useDependencies } from '../../../platform/dependencies'
import { observeLock } from '../../../platform/observe-lock'
import { useToast } from '../../../providers/ToastProvider'
import type { AttemptStore } from '../attempt-store'

const CHECKPOINT_INTERVAL_MS = 2000

/** Saves each deviation as it happens, and the draft and the elapsed time at an interval. */
export function useAttemptMonitor(store: AttemptStore): void {
  const { t } = useTranslation()
  const { appFocus, guidedMode } = useDependencies()
  const { showToast } = useToast()

  useEffect(() => {
    // The store keeps a change that failed to save, and the next checkpoint writes it again.
    function reportFailure(write: Promise<void>): void {
      write.catch(() => showToast({ message: t('common.saveError') }))
    }

    const saveCheckpoint = (): void => reportFailure(store.saveCheckpoint())
    // The first checkpoint commits the deviations of a relaunch.
    saveCheckpoint()
    const intervalId = setInterval(saveCheckpoint, CHECKPOINT_INTERVAL_MS)
    const unsubscribeFromFocus = appFocus.onChange((isFocused) =>
      reportFailure(store.saveFocusChange(isFocused)),
    )
    const unsubscribeFromLock = observeLock(guidedMode, (isLocked) =>
      reportFailure(store.saveLockState(isLocked)),
    )
    return () => {
      clearInterval(intervalId)
      unsubscribeFromFocus()
      unsubscribeFromLock()
    }
  }, [appFocus, guidedMode, showToast, store, t])
}
