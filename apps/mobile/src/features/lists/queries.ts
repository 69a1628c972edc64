import type { Item } from '@tallyword/core'
import {
  countMergedItems,
  getItem,
  getListWithItems,
  getWordListSummaries,
  getWordListSummary,
  searchWordLists,
  type Database,
  type ListWithItems,
  type WordListMatch,
  type WordListSummary,
} from '@tallyword/database'
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'

import { useExclusiveMutation } from '../../hooks/use-exclusive-mutation'
import { useDependencies } from '../../platform/dependencies'
import { useDatabase } from '../../providers/database-context'

/** The prefix of every query key for lists and their items. */
export const WORD_LISTS_KEY = ['wordLists'] as const

export function useWordListSummaries(): UseQueryResult<WordListSummary[]> {
  const database = useDatabase()
  return useQuery({
    queryKey: [...WORD_LISTS_KEY, 'summaries'],
    queryFn: () => getWordListSummaries(database),
  })
}

export function useWordListSummary(listId: string): UseQueryResult<WordListSummary | null> {
  const database = useDatabase()
  return useQuery({
    queryKey: [...WORD_LISTS_KEY, 'summary', listId],
    queryFn: () => getWordListSummary(database, listId),
  })
}

export function useListWithItems(listId: string): UseQueryResult<ListWithItems | null> {
  const database = useDatabase()
  return useQuery({
    queryKey: [...WORD_LISTS_KEY, 'listWithItems', listId],
    queryFn: () => getListWithItems(database, listId),
    // Comparing 2,000 items costs more than rendering the visible rows again.
    structuralSharing: false,
  })
}

export function useListItem(
  itemId: string,
): UseQueryResult<{ list: WordListSummary; item: Item } | null> {
  const database = useDatabase()
  return useQuery({
    queryKey: [...WORD_LISTS_KEY, 'item', itemId],
    queryFn: async () => {
      const item = await getItem(database, itemId)
      if (!item) return null
      const list = await getWordListSummary(database, item.listId)
      return list && { list, item }
    },
  })
}

export function useWordListSearch(searchText: string): UseQueryResult<WordListMatch[] | null> {
  const database = useDatabase()
  return useQuery({
    queryKey: [...WORD_LISTS_KEY, 'search', searchText],
    queryFn: () => (searchText.trim() === '' ? null : searchWordLists(database, searchText)),
    placeholderData: keepPreviousData,
  })
}

export function useMergedItemCount(listIds: string[]): UseQueryResult<number> {
  const database = useDatabase()
  return useQuery({
    queryKey: [...WORD_LISTS_KEY, 'mergedItemCount', listIds],
    queryFn: () => countMergedItems(database, listIds),
    placeholderData: keepPreviousData,
  })
}

/** Wraps a repository function that changes lists or items, and refreshes their queries. */
export function useWordListMutation<Input, Result>(
  writeChange: (database: Database, input: Input, now: number) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const database = useDatabase()
  const { clock } = useDependencies()
  const queryClient = useQueryClient()
  return useExclusiveMutation({
    mutationFn: (input) => writeChange(database, input, clock.getWallTimeMs()),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: WORD_LISTS_KEY })
    },
  })
}
