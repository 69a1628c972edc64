import type { Database } from '@tallyword/database'

import { useDependencies, type AppDependencies } from '../../platform/dependencies'
import { useDatabase } from '../../providers/database-context'

export interface SendContext extends AppDependencies {
  database: Database
}

export function useSendContext(): SendContext {
  return { ...useDependencies(), database: useDatabase() }
}
