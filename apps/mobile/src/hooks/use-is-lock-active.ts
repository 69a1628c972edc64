import { useEffect, useState } from 'react'

import { useDependencies } from '../platform/dependencies'
import { observeLock } from '../platform/observe-lock'

/** Returns the live state of the single-app lock, or undefined until it has been read. */
export function useIsLockActive(): boolean | undefined {
  const { guidedMode } = useDependencies()
  const [isLockActive, setIsLockActive] = useState<boolean>()
  useEffect(() => observeLock(guidedMode, setIsLockActive), [guidedMode])
  return isLockActive
}
