import {
  MAX_LIST_ITEM_COUNT,
  MAX_TITLE_LENGTH,
  truncateText,
  type WordListContent,
} from '../word-list'

export function countRequiredLists(itemCount: number): number {
  return Math.ceil(itemCount / MAX_LIST_ITEM_COUNT)
}

/** Returns `content` alone if it fits in one list, and otherwise as numbered lists. */
export function splitIntoLists(content: WordListContent): WordListContent[] {
  const listCount = countRequiredLists(content.items.length)
  if (listCount <= 1) return [content]
  return Array.from({ length: listCount }, (_, index) => {
    const suffix = ` (${index + 1}/${listCount})`
    return {
      ...content,
      title: truncateText(content.title, MAX_TITLE_LENGTH - suffix.length) + suffix,
      items: content.items.slice(index * MAX_LIST_ITEM_COUNT, (index + 1) * MAX_LIST_ITEM_COUNT),
    }
  })
}
