import { getItemLanguagePair } from './language-pair'
import type { LanguagePair, MissCounts, WordListSource, WordPair } from './types'

interface MergedContent extends LanguagePair {
  items: (WordPair & MissCounts)[]
}

export interface MergeSourceList extends MergedContent {
  source: WordListSource
}

type MergedItem = Required<WordPair> & MissCounts

/**
 * Returns one item for each distinct prompt and answer in `lists` (oldest first), with its counts
 * summed. A merged list holds copies, so it adds only the pairs that no other list has; where
 * several merged lists have such a pair, the newest supplies it.
 *
 * The result has the most common language pair. Items of other languages carry their own.
 */
export function mergeListContents(lists: readonly MergeSourceList[]): MergedContent {
  const [firstList] = lists
  if (!firstList) throw new Error('lists must hold at least one list')

  const itemsByPair = sumDuplicatePairs(lists.filter((list) => list.source !== 'merged'))
  for (const mergedList of lists.filter((list) => list.source === 'merged').reverse()) {
    for (const [pairKey, item] of sumDuplicatePairs([mergedList])) {
      if (!itemsByPair.has(pairKey)) itemsByPair.set(pairKey, item)
    }
  }

  const items = [...itemsByPair.values()]
  const { promptLang, answerLang } = findMostCommonLanguagePair(items) ?? firstList
  return {
    promptLang,
    answerLang,
    items: items.map((item) =>
      item.languagePair.promptLang === promptLang && item.languagePair.answerLang === answerLang
        ? { ...item, languagePair: undefined }
        : item,
    ),
  }
}

function sumDuplicatePairs(lists: readonly MergeSourceList[]): Map<string, MergedItem> {
  const itemsByPair = new Map<string, MergedItem>()
  for (const list of lists) {
    for (const item of list.items) {
      // Stored text has no line break, so the key is unambiguous.
      const pairKey = `${item.prompt}\n${item.answer}`
      const duplicate = itemsByPair.get(pairKey)
      itemsByPair.set(pairKey, {
        prompt: item.prompt,
        answer: item.answer,
        languagePair: duplicate?.languagePair ?? getItemLanguagePair(item, list),
        owedCount: item.owedCount + (duplicate?.owedCount ?? 0),
        totalMissCount: item.totalMissCount + (duplicate?.totalMissCount ?? 0),
      })
    }
  }
  return itemsByPair
}

function findMostCommonLanguagePair(items: readonly MergedItem[]): LanguagePair | undefined {
  const itemCounts = new Map<string, number>()
  let mostCommonPair: LanguagePair | undefined
  let maxItemCount = 0
  for (const { languagePair } of items) {
    const languageKey = `${languagePair.promptLang}-${languagePair.answerLang}`
    const itemCount = (itemCounts.get(languageKey) ?? 0) + 1
    itemCounts.set(languageKey, itemCount)
    if (itemCount > maxItemCount) {
      mostCommonPair = languagePair
      maxItemCount = itemCount
    }
  }
  return mostCommonPair
}
