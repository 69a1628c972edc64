import type { WordListMatch, WordListSummary } from '@tallyword/database'
import { useDeferredValue, useMemo, useState } from 'react'

import { useWordListSearch } from '../queries'

export interface ListEntry {
  list: WordListSummary
  match?: WordListMatch
}

interface ListSearch {
  searchText: string
  setSearchText: (searchText: string) => void
  isFiltered: boolean
  entries: ListEntry[]
}

function filterLists(lists: WordListSummary[], matches: WordListMatch[]): ListEntry[] {
  const matchesByListId = new Map(matches.map((match) => [match.listId, match]))
  return lists
    .map((list) => ({ list, match: matchesByListId.get(list.id) }))
    .filter(({ match }) => match)
}

export function useListSearch(lists: WordListSummary[]): ListSearch {
  const [searchText, setSearchText] = useState('')
  const { data: matches } = useWordListSearch(useDeferredValue(searchText))
  const entries = useMemo(
    () => (matches ? filterLists(lists, matches) : lists.map((list) => ({ list }))),
    [lists, matches],
  )
  return { searchText, setSearchText, isFiltered: Boolean(matches), entries }
}
