import { insertWordList, type Database, type NewWordList } from '../src'

export function buildWordList(overrides: Partial<NewWordList> = {}): NewWordList {
  return {
    title: 'Animals',
    promptLang: 'en',
    answerLang: 'no',
    source: 'own',
    items: [
      { prompt: 'dog', answer: 'hund' },
      { prompt: 'cat', answer: 'katt' },
      { prompt: 'bear', answer: 'bjørn' },
    ],
    ...overrides,
  }
}

/** Returns the pairs "prompt 1" and "answer 1" up to `pairCount`. */
export function buildNumberedPairs(pairCount: number): NewWordList['items'] {
  return Array.from({ length: pairCount }, (_, index) => ({
    prompt: `prompt ${index + 1}`,
    answer: `answer ${index + 1}`,
  }))
}

/** Stores `buildWordList(overrides)` and returns its id. */
export function seedWordList(
  database: Database,
  overrides?: Partial<NewWordList>,
  now = 1000,
): Promise<string> {
  return database.runTransaction((transaction) =>
    insertWordList(transaction, buildWordList(overrides), now),
  )
}
