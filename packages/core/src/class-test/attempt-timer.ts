export interface ClockReading {
  /** Unix time in milliseconds. The user can change it. */
  wallTimeMs: number
  /** Milliseconds since boot, sleep included. */
  monotonicTimeMs: number
}

/** The elapsed time of an attempt, and the clock reading at which it was measured. */
export interface AttemptTimer extends ClockReading {
  elapsedMs: number
}

/** Within one process there is no reboot, so a change to the wall clock has no effect. */
export function advanceTimer(timer: AttemptTimer, reading: ClockReading): AttemptTimer {
  const monotonicDeltaMs = reading.monotonicTimeMs - timer.monotonicTimeMs
  return { ...reading, elapsedMs: timer.elapsedMs + Math.max(0, monotonicDeltaMs) }
}

/**
 * Adds the time during which the app was not running. Only the wall clock spans a reboot, and a
 * reboot is undetectable once the new uptime exceeds the old, so the wall clock always applies.
 * The monotonic clock gives the lower bound that holds if the wall clock was set back.
 */
export function advanceTimerAfterRelaunch(
  timer: AttemptTimer,
  reading: ClockReading,
): AttemptTimer {
  const hasRebooted = reading.monotonicTimeMs < timer.monotonicTimeMs
  const minDeltaMs = reading.monotonicTimeMs - (hasRebooted ? 0 : timer.monotonicTimeMs)
  const wallDeltaMs = reading.wallTimeMs - timer.wallTimeMs
  return { ...reading, elapsedMs: timer.elapsedMs + Math.max(minDeltaMs, wallDeltaMs) }
}
