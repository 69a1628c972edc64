import { foldForSearch, normalizeStoredText, type Item } from '@tallyword/core'
import { useDeferredValue, useMemo } from 'react'

/** Returns the items that contain `searchText`, or all of them if it is null. */
export function useItemSearch(items: Item[], searchText: string | null): Item[] {
  const foldedSearchText = useDeferredValue(foldForSearch(normalizeStoredText(searchText ?? '')))
  const isSearching = searchText !== null
  const foldedItemTexts = useMemo(
    () =>
      isSearching ? items.map(({ prompt, answer }) => foldForSearch(`${prompt}\n${answer}`)) : null,
    [items, isSearching],
  )
  return useMemo(
    () =>
      foldedItemTexts
        ? items.filter((_item, index) => foldedItemTexts[index]?.includes(foldedSearchText))
        : items,
    [items, foldedItemTexts, foldedSearchText],
  )
}
