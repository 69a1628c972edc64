import type { Database } from '@tallyword/database'

import { useDependencies } from '../../../platform/dependencies'
import { useDatabase } from '../../../providers/database-context'
import { ResultQueue } from './result-queue'
import type { SendContext } from './send-email'

const queueByDatabase = new WeakMap<Database, ResultQueue>()

/** All callers share one queue, because two queues could each send the same result. */
function getResultQueue(context: SendContext): ResultQueue {
  const queue = queueByDatabase.get(context.database) ?? new ResultQueue(context)
  queueByDatabase.set(context.database, queue)
  return queue
}

export function useSendContext(): SendContext {
  return { ...useDependencies(), database: useDatabase() }
}

export function useResultQueue(): ResultQueue {
  return getResultQueue(useSendContext())
}
