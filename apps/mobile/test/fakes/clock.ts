import type { Clock } from '../../src/platform/clock'

const INITIAL_UPTIME_MS = 3_600_000

interface FakeClock extends Clock {
  /** Changes the wall time alone, as the user does in the device's settings. */
  shiftWallTime: (offsetMs: number) => void
  resetMonotonicTime: () => void
}

/** Follows `Date.now()`, so Jest's fake timers advance both clocks. */
export function createFakeClock(): FakeClock {
  let wallTimeOffsetMs = 0
  let bootTimeMs = Date.now() - INITIAL_UPTIME_MS
  return {
    getWallTimeMs: () => Date.now() + wallTimeOffsetMs,
    getMonotonicTimeMs: () => Date.now() - bootTimeMs,
    getUtcOffsetMin: () => 60,
    shiftWallTime: (offsetMs) => {
      wallTimeOffsetMs += offsetMs
    },
    resetMonotonicTime: () => {
      bootTimeMs = Date.now()
    },
  }
}
