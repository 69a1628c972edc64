/** ISO 639-1 codes. Norwegian is 'no'. */
export interface LanguagePair {
  promptLang: string
  answerLang: string
}

export interface WordPair {
  prompt: string
  answer: string
  /** Overrides the list's languages. Set on items merged from a list of other languages. */
  languagePair?: LanguagePair
}

export interface MissCounts {
  /** Correct answers still required. The item is in the mistake list while this is above 0. */
  owedCount: number
  totalMissCount: number
}

export interface Item extends WordPair, MissCounts {
  id: string
  listId: string
  sortOrder: number
  /** Start (Unix milliseconds) of the last Practise run that reached the item, or null. */
  lastRunStartedAt: number | null
}

export type WordListSource = 'own' | 'imported' | 'example' | 'classTest' | 'merged'

export interface WordListDetails extends LanguagePair {
  title: string
}

export interface WordList extends WordListDetails {
  id: string
  source: WordListSource
  createdAt: number
  updatedAt: number
}

/** The shareable part of a list: no identifiers and no miss counts. */
export interface WordListContent extends WordListDetails {
  items: WordPair[]
}
