import type { Item, PracticeMode } from '@tallyword/core'
import {
  getItem,
  getListWithItems,
  recordPracticeAnswer,
  type ListWithItems,
} from '@tallyword/database'
import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useEffect, useId, useState } from 'react'

import { useDependencies } from '../../platform/dependencies'
import { useDatabase } from '../../providers/database-context'
import { WORD_LISTS_KEY } from '../lists/queries'

/** Reads the list once for each run. Its key is outside `WORD_LISTS_KEY`, so it never refetches. */
export function useListSnapshot(listId: string): UseQueryResult<ListWithItems | null> {
  const database = useDatabase()
  const runId = useId()
  return useQuery({
    queryKey: ['listSnapshot', listId, runId],
    queryFn: () => getListWithItems(database, listId),
  })
}

/** Returns the stored item, null if it is deleted, or undefined while it is unknown. */
export function useStoredItem(itemId: string | undefined): Item | null | undefined {
  const database = useDatabase()
  return useQuery({
    queryKey: [...WORD_LISTS_KEY, 'storedItem', itemId],
    queryFn: itemId === undefined ? skipToken : () => getItem(database, itemId),
  }).data
}

/**
 * Returns a function that commits one answer of a practice session. It is not a mutation, because
 * the pending state of one would render the screen again before each feedback.
 */
export function useRecordAnswer(
  mode: PracticeMode,
): (item: Item, isCorrect: boolean) => Promise<void> {
  const database = useDatabase()
  const { clock } = useDependencies()
  const [session] = useState(() => ({ mode, startedAt: clock.getWallTimeMs() }))
  return (item, isCorrect) =>
    recordPracticeAnswer(database, { session, item, isCorrect }, clock.getWallTimeMs())
}

/** Refreshes the counts on the list screens once, in place of a refetch after each answer. */
export function useListRefreshOnUnmount(): void {
  const queryClient = useQueryClient()
  useEffect(() => {
    return () => void queryClient.invalidateQueries({ queryKey: WORD_LISTS_KEY })
  }, [queryClient])
}
