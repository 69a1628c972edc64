import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { useDependencies } from '../platform/dependencies'

/** Whether the device's mail app can send. It is read again each time `isEnabled` becomes true. */
export function useHasMailAccount(isEnabled = true): UseQueryResult<boolean> {
  const { mailComposer } = useDependencies()
  return useQuery({
    queryKey: ['hasMailAccount'],
    queryFn: () => mailComposer.isAvailable(),
    enabled: isEnabled,
    // The user can add an account while the app is open.
    staleTime: 0,
  })
}
