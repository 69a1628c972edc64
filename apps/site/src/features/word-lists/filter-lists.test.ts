import { filterLists } from './filter-lists'

const LISTS = [
  { title: 'Dyr på gården', promptLang: 'en', answerLang: 'no', items: [] },
  { title: 'Food', promptLang: 'de', answerLang: 'en', items: [] },
]

test.each([
  [{}, ['Dyr på gården', 'Food']],
  [{ query: ' GÅRD ' }, ['Dyr på gården']],
  [{ query: 'german food' }, ['Food']],
  [{ query: 'deutsch' }, ['Food']],
  [{ languageCode: 'de' }, ['Food']],
  [{ query: 'food', languageCode: 'no' }, []],
])('the filter %j keeps %j', (filter, expectedTitles) => {
  const lists = filterLists(LISTS, { query: '', languageCode: null, ...filter })

  expect(lists.map((list) => list.title)).toEqual(expectedTitles)
})
