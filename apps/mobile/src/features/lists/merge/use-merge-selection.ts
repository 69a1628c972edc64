import { MAX_LIST_ITEM_COUNT } from '@tallyword/core'
import type { WordListSummary } from '@tallyword/database'
import { useState } from 'react'

import { useMergedItemCount } from '../queries'

export const MIN_MERGE_LIST_COUNT = 2

export type MergeStatus =
  { kind: 'tooFewLists' | 'counting' } | { kind: 'tooManyItems' | 'ready'; itemCount: number }

interface MergeSelection {
  selectedListIds: string[]
  toggleList: (listId: string) => void
  status: MergeStatus
}

function getMergeStatus(listCount: number, itemCount: number | undefined): MergeStatus {
  if (listCount < MIN_MERGE_LIST_COUNT) return { kind: 'tooFewLists' }
  if (itemCount === undefined) return { kind: 'counting' }
  return { kind: itemCount > MAX_LIST_ITEM_COUNT ? 'tooManyItems' : 'ready', itemCount }
}

export function useMergeSelection(lists: WordListSummary[]): MergeSelection {
  const [selectedListIds, setSelectedListIds] = useState(() => lists.map((list) => list.id))
  const { data: itemCount } = useMergedItemCount(selectedListIds)

  function toggleList(listId: string): void {
    setSelectedListIds((listIds) =>
      listIds.includes(listId) ? listIds.filter((id) => id !== listId) : [...listIds, listId],
    )
  }

  return { selectedListIds, toggleList, status: getMergeStatus(selectedListIds.length, itemCount) }
}
