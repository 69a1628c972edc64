import { z } from 'zod'

import { EXAMPLE_LISTS } from '.'
import { LANGUAGES, wordListDetailsSchema, wordPairSchema } from '../word-list'

const contentSchema = wordListDetailsSchema.extend({ items: z.array(wordPairSchema) })

function findDuplicates(texts) {
  const keys = texts.map((text) => text.toLowerCase())
  return keys.filter((key, index) => keys.indexOf(key) !== index)
}

test('every example list has a unique title', () => {
  expect(findDuplicates(EXAMPLE_LISTS.map((list) => list.title))).toEqual([])
})

describe.each(EXAMPLE_LISTS)('$title', (list) => {
  test('passes the list schemas unchanged', () => {
    expect(contentSchema.parse(list)).toEqual(list)
  })

  test('has 20 to 40 items', () => {
    expect(list.items.length).toBeGreaterThanOrEqual(20)
    expect(list.items.length).toBeLessThanOrEqual(40)
  })

  test('uses languages that the picker offers', () => {
    expect(LANGUAGES.map((language) => language.code)).toEqual(
      expect.arrayContaining([list.promptLang, list.answerLang]),
    )
  })

  test.each(['prompt', 'answer'])('repeats no %s', (side) => {
    expect(findDuplicates(list.items.map((item) => item[side]))).toEqual([])
  })
})
