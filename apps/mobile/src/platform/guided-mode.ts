import type { Unsubscribe } from './subscription'

/** The device's single-app lock. */
export interface GuidedMode {
  lockKind: 'guidedAccess' | 'screenPinning'
  isActive: () => Promise<boolean>
  onChange: (listener: (isActive: boolean) => void) => Unsubscribe
  /** Opens Android's screen pinning prompt. iOS has no equivalent, so it does nothing there. */
  requestLock: () => Promise<void>
}
