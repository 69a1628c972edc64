import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query'
import { useId } from 'react'

/**
 * `useMutation` whose `mutate` does nothing while an earlier call is pending. Checking `isPending`
 * is not enough, because both taps of a doubled tap can arrive before the next render.
 */
export function useExclusiveMutation<Result, Input>(
  options: UseMutationOptions<Result, Error, Input>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient()
  const mutationKey = [useId()]
  const mutation = useMutation({ ...options, mutationKey })
  return {
    ...mutation,
    mutate: (...mutateArguments) => {
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...mutateArguments)
    },
  }
}
