import fc from 'fast-check'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { digestSha256 } from '../../test'
import { createAppLink, createClassTestLink } from '../export'
import { parseImport } from './parse-import'

const SITE_URL = 'https://tallyword.example/'
const LIST_FILE = readFixture('word-list.twlist')
const LINK = readFixture('link.txt').trim()
const CLASS_TEST_FILE = readFixture('class-test.twtest').trim()

const FIXTURE_LIST = {
  kind: 'wordList',
  title: 'Animals',
  languagePair: { promptLang: 'en', answerLang: 'no' },
  items: [
    { prompt: 'dog', answer: 'hund' },
    { prompt: 'bear', answer: 'bjørn' },
    { prompt: 'cat', answer: 'die Katze', languagePair: { promptLang: 'en', answerLang: 'de' } },
  ],
  skippedLines: [],
}

function readFixture(fileName) {
  return readFileSync(join(__dirname, '../../fixtures/v1', fileName), 'utf8')
}

function parse(content, options = {}) {
  return parseImport({ content, ...options }, digestSha256)
}

function editListFile(overrides) {
  return JSON.stringify({ ...JSON.parse(LIST_FILE), ...overrides })
}

describe('a list file or link', () => {
  test.each([
    ['the version 1 list file', LIST_FILE],
    ['a list file with a byte order mark', Buffer.from(`\uFEFF${LIST_FILE}`)],
    ['the version 1 link', LINK],
    ['the app link', createAppLink(LINK)],
    ['a link inside a message', `Hi, class;\nthis week's words (${LINK}).\nBest, Anna`],
    [
      'a link wrapped by a mail filter',
      `https://filter.example/?url=${encodeURIComponent(LINK)}&a=1`,
    ],
  ])('opens from %s', async (_, content) => {
    expect(await parse(content)).toEqual(FIXTURE_LIST)
  })

  test.each([
    ['a cut-off list file', 'damagedListFile', LIST_FILE.slice(0, -20)],
    ['a list file with a blank answer', 'damagedListFile', LIST_FILE.replace('hund', ' ')],
    ['a list file without items', 'noWordsFound', editListFile({ items: [] })],
    ['a newer list file', 'unsupportedVersion', editListFile({ version: 2, items: undefined })],
    ['a newer link', 'unsupportedVersion', LINK.replace('#v1-', '#v2-')],
  ])('refuses %s with %s', async (_, code, content) => {
    expect(await parse(content)).toEqual({ kind: 'error', code })
  })

  test('reports a link that is cut off at any position of its payload', async () => {
    for (let length = LINK.indexOf('#') + 1; length < LINK.length; length++) {
      expect(await parse(LINK.slice(0, length))).toEqual({ kind: 'error', code: 'incompleteLink' })
    }
  })
})

describe('a class test', () => {
  test.each([
    ['its file', Buffer.from(CLASS_TEST_FILE)],
    ['its link', createClassTestLink(CLASS_TEST_FILE, SITE_URL)],
    ['a quoted e-mail', `Hi, all;\n${CLASS_TEST_FILE.replace(/^/gm, '> ')}\nBest, Anna`],
  ])('opens from %s', async (_, content) => {
    expect(await parse(content)).toMatchObject({ kind: 'classTest' })
  })

  test('is damaged after a change at any position, and never read as text', async () => {
    for (const { 0: character, index } of CLASS_TEST_FILE.matchAll(/\S/g)) {
      const bytes = Buffer.from(CLASS_TEST_FILE)
      bytes.write(character === 'A' ? 'B' : 'A', index)

      expect(await parse(bytes)).toEqual({ kind: 'error', code: 'damagedClassTest' })
    }
  })
})

describe('an https address', () => {
  const url = 'https://school.example/words?id=3,4&format=csv'

  test.each([
    ['alone', `${url}\n`],
    ['above another', `${url}\nhttps://other.example/open#readme`],
    ['in a sentence', `Here are the words: ${url}.`],
    ['in brackets', `Week 3 - words <${url}>`],
    ['in an e-mail', `Hi class,\n\nHere they are, good luck: ${url}\n\nBest wishes, Anna`],
  ])('is found %s', async (_, content) => {
    expect(await parse(content)).toEqual({ kind: 'remoteUrl', url })
  })

  test.each([
    ['in a pair', 'homepage;https://school.example'],
    ['below pairs', `Animals\ndog - hund\ncat - katt\n${url}`],
  ])('does not replace the list when it is %s', async (_, content) => {
    expect(await parse(content)).toMatchObject({ kind: 'wordList' })
  })
})

describe('bytes', () => {
  const text = 'bear\tbjørn\n'

  test.each([
    ['UTF-8', Buffer.from(text), undefined],
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${text}`), undefined],
    ['UTF-16 from Excel', Buffer.from(`\uFEFF${text}`, 'utf16le'), undefined],
    ['Windows-1252 when that is given', Buffer.from(text, 'latin1'), 'windows-1252'],
  ])('are read as %s', async (_, bytes, encoding) => {
    const { items } = await parse(bytes, { encoding, fileName: 'a.csv' })

    expect(items).toEqual([{ prompt: 'bear', answer: 'bjørn' }])
  })

  test('that are not Unicode give one line in several encodings, Western European first', async () => {
    const { samples } = await parse(Buffer.from('dog;hund\nbear;bjørn\ncat;katt\n', 'latin1'))

    expect(samples.slice(0, 3)).toEqual([
      { encoding: 'windows-1252', text: 'bear;bjørn' },
      { encoding: 'macintosh', text: 'bear;bj¯rn' },
      { encoding: 'windows-1250', text: 'bear;bjřrn' },
    ])
  })

  test('that are not Unicode are sampled at a line that tells similar encodings apart', async () => {
    const { samples } = await parse(Buffer.from('Gr\xF6\xDFe;rozmiar\nHand;r\xEAka', 'latin1'))

    expect(samples).toContainEqual({ encoding: 'windows-1250', text: 'Hand;ręka' })
  })

  test.each([
    ['PK\x03\x04\x14\x00', 'words.xlsx', 'spreadsheet'],
    ['PK\x03\x04\x14\x00xl/workbook.xml', undefined, 'spreadsheet'],
    ['PK\x03\x04\x14\x00word/document.xml', 'words.csv', 'document'],
    ['PK\x03\x04\x14\x00', 'deck.apkg', 'ankiPackage'],
    ['\xD0\xCF\x11\xE0\xA1\xB1', 'words.xls', 'spreadsheet'],
    ['{\\rtf1 dog;hund}', 'words.txt', 'document'],
    ['%PDF-1.7', undefined, 'pdf'],
    ['\xFF\xD8\xFF\xE0', undefined, 'image'],
    ['<!DOCTYPE html>\n<html lang="en">', undefined, 'webPage'],
    ['[{"front": "dog", "back": "hund"}]', 'words.json', 'other'],
    ['ID3\x03\x00\x00\x00', 'words.mp3', 'other'],
  ])('that start with %j in %s are named as %s', async (head, fileName, fileType) => {
    const result = await parse(Buffer.from(head, 'latin1'), { fileName })

    expect(result).toEqual({ kind: 'error', code: 'unsupportedFileType', fileType })
  })
})

describe('limits', () => {
  const overLimitText = 'x'.repeat(5 * 1024 * 1024 + 1)

  test('accepts 20,000 items', async () => {
    expect((await parse('dog;hund\n'.repeat(20_000))).items).toHaveLength(20_000)
  })

  test.each([
    ['20,001 lines', 'itemCount', 'dog;hund\n'.repeat(20_001)],
    ['a list file of 20,001 items', 'itemCount', editListFile({ items: Array(20_001).fill({}) })],
    ['a file over 5 MB', 'byteCount', Buffer.from(overLimitText)],
    ['text over 5 MB as UTF-8', 'byteCount', '犬'.repeat(2 * 1024 * 1024)],
    ['a link that expands past 5 MB', 'byteCount', createClassTestLink(overLimitText, SITE_URL)],
  ])('refuses %s by %s', async (_, limit, content) => {
    expect(await parse(content)).toEqual({ kind: 'error', code: 'tooLarge', limit })
  })
})

test.each(['', 'Animals\n', 'dog\ncat\ne-mail', 'Term;Definition'])(
  'finds no words in %j',
  async (text) => {
    expect(await parse(text)).toMatchObject({ kind: 'error', code: 'noWordsFound' })
  },
)

const SYNTAX_FRAGMENTS = [
  ...'a1.;,\t\n\r" |={}',
  ' - ',
  'sep=',
  '#separator:',
  '#html:true',
  '/open/#v1-',
]

test.each([
  ['bytes', fc.uint8Array({ maxLength: 300, size: 'max' })],
  ['syntax', fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS), maxLength: 40, size: 'max' })],
])('never throws on arbitrary %s', async (_, contentArbitrary) => {
  await fc.assert(
    fc.asyncProperty(contentArbitrary, async (content) => {
      await expect(parse(content)).resolves.toHaveProperty('kind')
    }),
    { seed: 1, numRuns: 1000 },
  )
})
