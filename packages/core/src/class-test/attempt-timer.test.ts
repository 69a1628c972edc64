import fc from 'fast-check'

import { advanceTimer, advanceTimerAfterRelaunch } from './attempt-timer'

const TIMER = { elapsedMs: 100, wallTimeMs: 50_000, monotonicTimeMs: 1000 }

test.each([
  ['runs normally', 50_200],
  ['is set back', 10_000],
  ['is set forward', 90_000],
])('adds the monotonic interval when the wall clock %s', (_description, wallTimeMs) => {
  expect(advanceTimer(TIMER, { wallTimeMs, monotonicTimeMs: 1200 })).toEqual({
    elapsedMs: 300,
    wallTimeMs,
    monotonicTimeMs: 1200,
  })
})

test.each([
  ['a relaunch', 50_200, 1200, 300],
  ['a relaunch with the clock set back', 10_000, 1200, 300],
  ['a reboot', 58_000, 400, 8100],
  ['a reboot whose uptime exceeds the stored one', 58_000, 1200, 8100],
  ['a reboot with the clock set back', 10_000, 400, 500],
])('counts the time across %s', (_description, wallTimeMs, monotonicTimeMs, expectedMs) => {
  const timer = advanceTimerAfterRelaunch(TIMER, { wallTimeMs, monotonicTimeMs })

  expect(timer.elapsedMs).toBe(expectedMs)
})

test.each([advanceTimer, advanceTimerAfterRelaunch])('%p never decreases elapsedMs', (advance) => {
  const readings = fc.record({ wallTimeMs: fc.nat(100_000), monotonicTimeMs: fc.nat(2000) })

  fc.assert(
    fc.property(readings, (reading) => {
      expect(advance(TIMER, reading).elapsedMs).toBeGreaterThanOrEqual(100)
    }),
    { seed: 4 },
  )
})
