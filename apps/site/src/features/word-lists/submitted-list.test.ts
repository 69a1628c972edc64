import { serializeListFile } from '@tallyword/core'

import { parseSubmittedList } from './submitted-list'

const LIST = {
  title: 'Pets',
  promptLang: 'en',
  answerLang: 'no',
  items: [{ prompt: 'dog', answer: 'hund' }],
}

test('reads the file that the app submits', () => {
  expect(parseSubmittedList('lists/Pets.twlist', serializeListFile(LIST))).toEqual(LIST)
})

test.each([
  ['plain text', 'Pets\ndog;hund'],
  ['a truncated file', serializeListFile(LIST).slice(0, -5)],
  ['a list without items', serializeListFile({ ...LIST, items: [] })],
])('rejects %s by its file name', (_description, text) => {
  expect(() => parseSubmittedList('lists/Pets.twlist', text)).toThrow(
    'lists/Pets.twlist is not a valid list file',
  )
})
