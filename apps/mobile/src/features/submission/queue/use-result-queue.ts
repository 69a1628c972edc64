import type { Database } from '@tallyword/database'

import { useSendContext, type SendContext } from '../send-context'
import { ResultQueue } from './result-queue'

const queueByDatabase = new WeakMap<Database, ResultQueue>()

/** All callers share one queue, because two queues could each send the same result. */
function getResultQueue(context: SendContext): ResultQueue {
  const queue = queueByDatabase.get(context.database) ?? new ResultQueue(context)
  queueByDatabase.set(context.database, queue)
  return queue
}

export function useResultQueue(): ResultQueue {
  return getResultQueue(useSendContext())
}
