import type { GuidedMode } from './guided-mode'
import type { Unsubscribe } from './subscription'

/** A lock whose state cannot be read counts as inactive. */
export function readIsLockActive(guidedMode: GuidedMode): Promise<boolean> {
  return guidedMode.isActive().catch(() => false)
}

/** Calls `listener` with the lock's current state, and again at each change. */
export function observeLock(
  guidedMode: GuidedMode,
  listener: (isActive: boolean) => void,
): Unsubscribe {
  let isInitialReadStale = false
  const unsubscribe = guidedMode.onChange((isActive) => {
    isInitialReadStale = true
    listener(isActive)
  })
  void readIsLockActive(guidedMode).then((isActive) => {
    if (!isInitialReadStale) listener(isActive)
  })
  return () => {
    isInitialReadStale = true
    unsubscribe()
  }
}
