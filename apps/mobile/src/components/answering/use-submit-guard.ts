import { useEffect, useRef, useState } from 'react'

const DOUBLE_TAP_TIMEOUT_MS = 300

interface SubmitGuard {
  /** Runs `action`, unless an earlier action is pending or its result is not yet rendered. */
  runAction: (action: () => Promise<void> | void) => Promise<void>
  /** True just after an action, when a double tap would land on a button with a new meaning. */
  isTapBlocked: boolean
}

export function useSubmitGuard(): SubmitGuard {
  const isLockedRef = useRef(false)
  const [settledActionCount, setSettledActionCount] = useState(0)
  const [isTapBlocked, setIsTapBlocked] = useState(false)

  useEffect(() => {
    isLockedRef.current = false
    const timeoutId = setTimeout(() => setIsTapBlocked(false), DOUBLE_TAP_TIMEOUT_MS)
    return () => clearTimeout(timeoutId)
  }, [settledActionCount])

  async function runAction(action: () => Promise<void> | void): Promise<void> {
    if (isLockedRef.current) return
    isLockedRef.current = true
    try {
      await action()
    } finally {
      setIsTapBlocked(true)
      setSettledActionCount((count) => count + 1)
    }
  }

  return { runAction, isTapBlocked }
}
