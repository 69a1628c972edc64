import { getRetryDelayMs } from '@tallyword/core'

import type { AppDependencies } from '../../../platform/dependencies'
import type { Unsubscribe } from '../../../platform/subscription'
import type { QueueEntry, ResultQueue } from './result-queue'

const READ_RETRY_DELAY_MS = 30_000

/** Sends queued results now, at their retry times, on reconnect and on return to the app. */
export function startRetryScheduler(
  queue: ResultQueue,
  { appFocus, clock, connectivity }: AppDependencies,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined
  let isStopped = false

  function getDelayMs(entry: QueueEntry): number | null {
    return entry.isSending ? null : getRetryDelayMs(entry, clock.getWallTimeMs())
  }

  function sendDueResults(): void {
    void queue.sendResults((entry) => getDelayMs(entry) === 0)
  }

  function sendQueuedResults(): void {
    void queue.sendResults((entry) => getDelayMs(entry) !== null)
  }

  async function resetTimer(): Promise<void> {
    const delaysMs = await queue.getEntries().then(
      (entries) => entries.map(getDelayMs).filter((delayMs) => delayMs !== null),
      () => [READ_RETRY_DELAY_MS],
    )
    clearTimeout(timer)
    if (!isStopped && delaysMs.length > 0) timer = setTimeout(sendDueResults, Math.min(...delaysMs))
  }

  const subscriptions = [
    queue.onChange(() => void resetTimer()),
    connectivity.onChange((isOnline) => isOnline && sendQueuedResults()),
    appFocus.onChange((isFocused) => isFocused && sendQueuedResults()),
  ]
  sendQueuedResults()

  return () => {
    isStopped = true
    clearTimeout(timer)
    for (const unsubscribe of subscriptions) unsubscribe()
  }
}
