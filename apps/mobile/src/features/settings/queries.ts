import { getSettings, saveSettings, type Database, type Settings } from '@tallyword/database'
import {
  useMutation,
  useQueryClient,
  useSuspenseQuery,
  type UseMutationResult,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query'

import { useDatabase } from '../../providers/database-context'

const SETTINGS_KEY = ['settings']

export function createSettingsQuery(database: Database): UseSuspenseQueryOptions<Settings> {
  return { queryKey: SETTINGS_KEY, queryFn: () => getSettings(database), gcTime: Infinity }
}

/** Never suspends, because the settings are loaded during startup. */
export function useSettings(): Settings {
  return useSuspenseQuery(createSettingsQuery(useDatabase())).data
}

export function useSaveSettings(): UseMutationResult<void, Error, Settings> {
  const database = useDatabase()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (settings) => saveSettings(database, settings),
    onSuccess: (_result, settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
  })
}
