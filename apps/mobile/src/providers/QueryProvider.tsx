import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useState, type JSX, type ReactNode } from 'react'

import { i18n } from '../i18n'
import { useToast } from './ToastProvider'

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Replaces the "Could not save" toast. Null for a mutation whose screen shows the error. */
      errorMessage: string | null
    }
  }
}

function createQueryClient(showError: (message: string) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local, so it needs no network and changes only through mutations. Unused data
      // is dropped at once, so that no screen opens with values from before a change.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (_error, _variables, _result, { meta }) => {
        const message = meta ? meta.errorMessage : i18n.t('common.saveError')
        if (message !== null) showError(message)
      },
    }),
  })
}

export function QueryProvider({ children }: { children: ReactNode }): JSX.Element {
  const { showToast } = useToast()
  const [queryClient] = useState(() => createQueryClient((message) => showToast({ message })))
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
