import fc from 'fast-check'

import { digestSha256 } from '../../test'
import { parseImport } from '../import'
import { createTextSchema } from '../word-list'
import {
  createAppLink,
  createFileName,
  createListLink,
  isLinkSendable,
  serializeListFile,
  serializePlainText,
} from '.'

const SITE_URL = 'https://tallyword.example/app/'
const ANIMALS = {
  title: 'Animals',
  promptLang: 'en',
  answerLang: 'no',
  items: [
    { prompt: 'dog', answer: 'hund', owedCount: 2 },
    { prompt: 'big', answer: 'stor; svær', owedCount: 0 },
  ],
}

// Text that the parser gives a meaning to, and several scripts.
const FRAGMENTS = [
  ...';,"|=: a犬ø😀',
  ...[' - ', '---', '1. ', '2. ', '- ', '> ', '# ', 'sep=', '#deck:', '<br>', '[sound:a.mp3]'],
  ...['front', 'back', 'English', 'norsk', 'https://a.example/b', 'كلب'],
]

function createTextArbitrary(maxLength) {
  return fc
    .oneof(
      { weight: 4, arbitrary: fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 3 }) },
      { weight: 1, arbitrary: fc.string({ unit: 'grapheme' }) },
    )
    .map((text) => createTextSchema(maxLength).safeParse(text).data)
    .filter((text) => text !== undefined)
}

const contentArbitrary = fc.record({
  title: createTextArbitrary(60),
  items: fc.array(
    fc.record({ prompt: createTextArbitrary(200), answer: createTextArbitrary(200) }),
    {
      minLength: 1,
      maxLength: 4,
    },
  ),
})

test.each([
  ['plain text', serializePlainText],
  ['a list file', serializeListFile],
  ['a site link', (content) => createListLink(content, SITE_URL)],
  ['an app link', (content) => createAppLink(createListLink(content, SITE_URL))],
])('%s imports back to the same title and pairs', async (_, serialize) => {
  await fc.assert(
    fc.asyncProperty(contentArbitrary, async ({ title, items }) => {
      const content = serialize({ ...ANIMALS, title, items })

      expect(await parseImport({ content }, digestSha256)).toMatchObject({ title, items })
    }),
    { seed: 1, numRuns: 500 },
  )
})

test('plain text is a title line and one pair a line', () => {
  expect(serializePlainText(ANIMALS)).toBe('Animals\ndog;hund\nbig;"stor; svær"')
})

test('plain text has column names if its first pair looks like a header', () => {
  const text = serializePlainText({ ...ANIMALS, items: [{ prompt: 'front', answer: 'back' }] })

  expect(text).toBe('"Animals";""\n"prompt";"answer"\n"front";"back"')
})

test('a list file has no miss counts', () => {
  expect(JSON.parse(serializeListFile(ANIMALS)).items[0]).toEqual({ prompt: 'dog', answer: 'hund' })
})

test('a link carries the list in the fragment, which browsers do not send', () => {
  expect(createListLink(ANIMALS, SITE_URL)).toMatch(
    /^https:\/\/tallyword\.example\/app\/open\/#[\w-]+$/,
  )
})

test.each([
  [2000, true],
  [2001, false],
])('a link of %d characters is sendable: %s', (length, expected) => {
  expect(isLinkSendable('x'.repeat(length))).toBe(expected)
})

test.each([
  ['Dyr på gården', 'Dyr på gården.txt'],
  ['Kapitel 4: Essen/Trinken?', 'Kapitel 4 Essen Trinken.txt'],
  ['../Anna’s 100% #1', 'Annas 100 1.txt'],
  ['???', 'Tallyword.txt'],
  ['Aux', 'Tallyword Aux.txt'],
  ['𠮷'.repeat(70), `${'𠮷'.repeat(60)}.txt`],
])('the file name for %j is %j', (title, expectedFileName) => {
  expect(createFileName(title, 'txt')).toBe(expectedFileName)
})
