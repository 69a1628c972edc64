import { digestSha256 } from '../../test'
import { decodeClassTest, encodeClassTest } from './class-test-file'
import { createClassTest } from './create-class-test'

const INPUT = {
  name: 'Week 12: Animals',
  teacherEmail: 'teacher@school.example',
  timeLimitMin: 15,
  shuffle: true,
  matchingOptions: { ignoreCase: true, ignoreAccents: false, trimPunctuation: true },
  promptLang: 'en',
  answerLang: 'no',
  items: [{ prompt: 'dog', answer: 'hund' }],
}

const CRYPTO_FUNCTIONS = {
  digestSha256,
  getRandomBytes: (byteCount) => Uint8Array.from({ length: byteCount }, (_, index) => index * 15),
}

test('derives the id and the test code from the random bytes', async () => {
  expect(await createClassTest(INPUT, CRYPTO_FUNCTIONS)).toMatchObject({
    id: '000f1e2d3c4b5a69788796a5b4c3d2e1',
    testCode: 'AR8P6M4K',
  })
})

test('drops the identifiers and miss counts of items', async () => {
  const items = [{ id: 'item-1', prompt: 'dog', answer: 'hund', owedCount: 3 }]

  const classTest = await createClassTest({ ...INPUT, items }, CRYPTO_FUNCTIONS)

  expect(classTest.items).toEqual([{ prompt: 'dog', answer: 'hund' }])
})

test('creates a test that decodes, also from text that is not normalised', async () => {
  const classTest = await createClassTest({ ...INPUT, name: ' Cafe\u0301 ' }, CRYPTO_FUNCTIONS)

  const text = await encodeClassTest(classTest, digestSha256)

  expect(await decodeClassTest(text, digestSha256)).toEqual({ status: 'valid', classTest })
})

test('rejects a test without items', async () => {
  await expect(createClassTest({ ...INPUT, items: [] }, CRYPTO_FUNCTIONS)).rejects.toThrow('items')
})
