import type { Database } from '@tallyword/database'
import { createContext } from 'react'

import { useRequiredContext } from '../hooks/use-required-context'

export const DatabaseContext = createContext<Database | null>(null)

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext')
}
