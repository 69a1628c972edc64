import {
  advanceAttempt,
  getRemainingMs,
  recordAttemptAnswer,
  recordDeviation,
  recordFocusChange,
  type Attempt,
  type ClockReading,
} from '@tallyword/core'
import { saveAttemptProgress, type Database } from '@tallyword/database'

import type { Clock } from '../../platform/clock'

/**
 * Holds the running attempt outside React, so that neither a keystroke nor a checkpoint causes a
 * render. Each `save` function writes the whole attempt and rejects if that write fails.
 */
export interface AttemptStore {
  /** Returns the attempt with its timer advanced to the present. */
  getAttempt: () => Attempt
  /** Has no effect once the time is up. */
  setDraftAnswer: (draftAnswer: string) => void
  /** Has no effect once the time is up. After a failure, the same item is still the current one. */
  saveAnswer: (givenAnswer: string) => Promise<void>
  saveFocusChange: (isFocused: boolean) => Promise<void>
  saveLockState: (isLocked: boolean) => Promise<void>
  saveCheckpoint: () => Promise<void>
}

export function readClock(clock: Clock): ClockReading {
  return { wallTimeMs: clock.getWallTimeMs(), monotonicTimeMs: clock.getMonotonicTimeMs() }
}

export function createAttemptStore(
  initialState: { attempt: Attempt; isLocked: boolean },
  database: Database,
  clock: Clock,
): AttemptStore {
  let attempt = initialState.attempt
  let wasLocked = initialState.isLocked

  function getAttempt(): Attempt {
    attempt = advanceAttempt(attempt, readClock(clock))
    return attempt
  }

  function saveAttempt(changedAttempt: Attempt): Promise<void> {
    attempt = changedAttempt
    return saveAttemptProgress(database, attempt)
  }

  return {
    getAttempt,
    setDraftAnswer(draftAnswer) {
      if (getRemainingMs(getAttempt()) > 0) attempt = { ...attempt, draftAnswer }
    },
    async saveAnswer(givenAnswer) {
      if (getRemainingMs(getAttempt()) === 0) return
      const { givenAnswers, draftAnswer } = attempt
      try {
        await saveAttempt(recordAttemptAnswer(attempt, givenAnswer))
      } catch (error) {
        attempt = { ...attempt, givenAnswers, draftAnswer }
        throw error
      }
    },
    saveFocusChange: (isFocused) => saveAttempt(recordFocusChange(getAttempt(), isFocused)),
    saveLockState(isLocked) {
      const hasLockEnded = wasLocked && !isLocked
      wasLocked = isLocked
      return saveAttempt(hasLockEnded ? recordDeviation(getAttempt(), 'lockOff') : getAttempt())
    },
    saveCheckpoint: () => saveAttempt(getAttempt()),
  }
}
