import { readFileSync } from 'node:fs'
import path from 'node:path'

import { buildClassTest, digestSha256 } from '../../test'
import { decodeClassTest, encodeClassTest } from './class-test-file'

const FIXTURE = readFileSync(path.join(__dirname, '../../fixtures/v1/class-test.twtest'), 'utf8')
const BASE64_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/'

function replaceCharacter(text, index, replacements) {
  return Array.from(replacements)
    .filter((replacement) => replacement !== text[index])
    .map((replacement) => text.slice(0, index) + replacement + text.slice(index + 1))
}

async function getDistinctStatuses(texts) {
  const results = await Promise.all(texts.map((text) => decodeClassTest(text, digestSha256)))
  return Array.from(new Set(results.map((result) => result.status)))
}

test('opens the frozen version 1 file', async () => {
  expect(await decodeClassTest(FIXTURE, digestSha256)).toEqual({
    status: 'valid',
    classTest: {
      id: '9b2e4d7a1c6f48e3a05d8b7c3e1f6a24',
      testCode: 'K7QM2XPD',
      name: 'Week 12: Animals',
      teacherEmail: 'teacher@school.example',
      timeLimitMin: 15,
      shuffle: false,
      promptLang: 'en',
      answerLang: 'no',
      matchingOptions: { ignoreCase: true, ignoreAccents: false, trimPunctuation: true },
      items: [
        { prompt: 'dog', answer: 'hund' },
        { prompt: 'bear', answer: 'bjørn' },
        { prompt: 'hedgehog', answer: 'pinnsvin' },
      ],
      checksum: '88edda790755e6610b97b5ec13e48dd48e2e0399dee046ff6b5e1f81dc724680',
    },
  })
})

test("keeps any script and an item's own languages", async () => {
  const classTest = buildClassTest({
    items: [
      { prompt: '犬 🐕', answer: 'كلب', languagePair: { promptLang: 'ja', answerLang: 'ar' } },
      { prompt: '"a";b', answer: '-----END TALLYWORD CLASS TEST V1-----' },
    ],
  })

  const text = await encodeClassTest(classTest, digestSha256)

  expect(await decodeClassTest(text, digestSha256)).toEqual({ status: 'valid', classTest })
})

test('reports a change to any non-whitespace character as damaged', async () => {
  const alteredTexts = Array.from(FIXTURE.matchAll(/\S/g)).flatMap(({ index }) =>
    replaceCharacter(FIXTURE, index, 'Az02+=-;> ø'),
  )

  expect(await getDistinctStatuses(alteredTexts)).toEqual(['damaged'])
})

test.each([0, 1, 2])(
  'reports any other last base64 digit before %d padding characters as damaged',
  async (paddingLength) => {
    const names = Array.from({ length: 20 }, (_, index) => BASE64_DIGITS.slice(0, index + 1))
    const texts = await Promise.all(
      names.map((name) => encodeClassTest(buildClassTest({ name }), digestSha256)),
    )
    const lastDigit = new RegExp(`[^=]={${paddingLength}}\n-----END`)
    const text = texts.find((candidate) => lastDigit.test(candidate))

    const alteredTexts = replaceCharacter(text, text.search(lastDigit), BASE64_DIGITS)

    expect(await getDistinctStatuses(alteredTexts)).toEqual(['damaged'])
  },
)

test('reports truncation anywhere after the leading hyphens as damaged', async () => {
  const prefixes = Array.from(FIXTURE, (_, length) => FIXTURE.slice(0, length))

  expect(await getDistinctStatuses(prefixes.slice('-----B'.length))).toEqual(['damaged'])
})

test('reports a missing beginning as damaged', async () => {
  expect(await decodeClassTest(FIXTURE.slice(100), digestSha256)).toEqual({ status: 'damaged' })
})

test('reports a checksum that does not match the payload as damaged', async () => {
  const text = await encodeClassTest({ ...buildClassTest(), timeLimitMin: 120 }, digestSha256)

  expect(await decodeClassTest(text, digestSha256)).toEqual({ status: 'damaged' })
})

test('does not replace a damaged test with a quoted one below it', async () => {
  const text = `${FIXTURE.slice(0, 100)}\n\n${FIXTURE.replace(/^/gm, '> ')}`

  expect(await decodeClassTest(text, digestSha256)).toEqual({ status: 'damaged' })
})

test('reports a newer version as unsupportedVersion', async () => {
  expect(await decodeClassTest(FIXTURE.replaceAll(' V1-', ' V2-'), digestSha256)).toEqual({
    status: 'unsupportedVersion',
  })
})

test.each(['', '-----', 'Tallyword class test\nbegin;begynne\nend;slutt'])(
  'reports %j as notClassTest',
  async (text) => {
    expect(await decodeClassTest(text, digestSha256)).toEqual({ status: 'notClassTest' })
  },
)
