import { useQueryClient } from '@tanstack/react-query'
import { useKeepAwake } from 'expo-keep-awake'
import { useEffect, type JSX } from 'react'

import { useDependencies } from '../../platform/dependencies'
import { refreshSubmissionQueries, useQueueEntries } from './queries'
import { startRetryScheduler } from './queue/retry-scheduler'
import { useResultQueue } from './queue/use-result-queue'

function WakeLock(): null {
  // Deactivation rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}

/** Sends unsent results while the app runs, and keeps the screen awake during a send. */
export function ResultQueueWorker(): JSX.Element | null {
  const dependencies = useDependencies()
  const queryClient = useQueryClient()
  const queue = useResultQueue()
  const { data: entries = [] } = useQueueEntries()

  useEffect(
    () => queue.onChange(() => void refreshSubmissionQueries(queryClient)),
    [queue, queryClient],
  )
  useEffect(() => startRetryScheduler(queue, dependencies), [queue, dependencies])

  return entries.some((entry) => entry.isSending) ? <WakeLock /> : null
}
