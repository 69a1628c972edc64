import { mergeListContents } from '.'

function buildItem(prompt, answer, owedCount = 0) {
  return { prompt, answer, owedCount, totalMissCount: owedCount }
}

function buildList(items, overrides = {}) {
  return { source: 'own', promptLang: 'en', answerLang: 'no', items, ...overrides }
}

test('sums the counts of a duplicate pair', () => {
  const { items } = mergeListContents([
    buildList([buildItem('dog', 'hund', 1), buildItem('dog', 'hund', 2)]),
    buildList([buildItem('dog', 'hund', 4)]),
  ])

  expect(items).toEqual([{ prompt: 'dog', answer: 'hund', owedCount: 7, totalMissCount: 7 }])
})

test('keeps pairs that differ in case or direction', () => {
  const { items } = mergeListContents([
    buildList([buildItem('dog', 'hund')]),
    buildList([buildItem('dog', 'Hund'), buildItem('hund', 'dog')]),
  ])

  expect(items).toHaveLength(3)
})

test('takes from a merged list only the pairs that no other list has', () => {
  const { items } = mergeListContents([
    buildList([buildItem('dog', 'hund', 5), buildItem('cat', 'katt', 3)], { source: 'merged' }),
    buildList([buildItem('dog', 'hund', 1)]),
  ])

  expect(items).toEqual([buildItem('dog', 'hund', 1), buildItem('cat', 'katt', 3)])
})

test('takes a pair that only merged lists have from the newest', () => {
  const { items } = mergeListContents([
    buildList([buildItem('dog', 'hund', 5)], { source: 'merged' }),
    buildList([buildItem('dog', 'hund', 2)], { source: 'merged' }),
  ])

  expect(items).toEqual([buildItem('dog', 'hund', 2)])
})

describe('lists of different languages', () => {
  const lists = [
    buildList([buildItem('dog', 'hund')]),
    buildList([buildItem('dog', 'perro'), buildItem('cat', 'gato')], { answerLang: 'es' }),
  ]

  test('give the result the most common language pair', () => {
    expect(mergeListContents(lists)).toMatchObject({ promptLang: 'en', answerLang: 'es' })
  })

  test('leave the other items with their own language pair', () => {
    const languagePairs = mergeListContents(lists).items.map((item) => item.languagePair)

    expect(languagePairs).toEqual([{ promptLang: 'en', answerLang: 'no' }, undefined, undefined])
  })
})

test('gives a merge of empty lists the languages of the first', () => {
  const content = mergeListContents([buildList([]), buildList([], { answerLang: 'es' })])

  expect(content).toEqual({ promptLang: 'en', answerLang: 'no', items: [] })
})
