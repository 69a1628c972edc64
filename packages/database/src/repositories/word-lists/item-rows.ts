import { foldForSearch, MAX_LIST_ITEM_COUNT, type Item, type WordPair } from '@tallyword/core'

import { ItemLimitError } from '../../errors'

export const ITEM_COLUMNS = `id, list_id, sort_order, prompt, answer, prompt_lang, answer_lang,
  owed_count, total_miss_count, last_run_started_at`

export interface ItemRow {
  id: number
  list_id: number
  sort_order: number
  prompt: string
  answer: string
  prompt_lang: string | null
  answer_lang: string | null
  owed_count: number
  total_miss_count: number
  last_run_started_at: number | null
}

export function mapItemRow(row: ItemRow): Item {
  const item: Item = {
    id: String(row.id),
    listId: String(row.list_id),
    sortOrder: row.sort_order,
    prompt: row.prompt,
    answer: row.answer,
    owedCount: row.owed_count,
    totalMissCount: row.total_miss_count,
    lastRunStartedAt: row.last_run_started_at,
  }
  if (row.prompt_lang !== null && row.answer_lang !== null) {
    item.languagePair = { promptLang: row.prompt_lang, answerLang: row.answer_lang }
  }
  return item
}

/** A query never contains the separating line break, so no match spans both sides. */
export function buildSearchText({ prompt, answer }: WordPair): string {
  return foldForSearch(`${prompt}\n${answer}`)
}

export function assertWithinItemLimit(itemCount: number): void {
  if (itemCount > MAX_LIST_ITEM_COUNT) throw new ItemLimitError(itemCount)
}
