import fc from 'fast-check'

import { createHintLookup, DEFAULT_MATCHING_OPTIONS } from '.'

const LIST_LANGUAGES = { promptLang: 'en', answerLang: 'no' }

function getHints(pairs) {
  return pairs.map(createHintLookup(pairs, LIST_LANGUAGES, DEFAULT_MATCHING_OPTIONS))
}

function getSharedPromptHints(answers) {
  return getHints(answers.map((answer) => ({ prompt: 'shared', answer })))
}

test.each([
  ['the first letter', ['stor', 'diger'], { prefix: 's' }],
  ['the start up to the first difference', ['stor', 'svær'], { prefix: 'st' }],
  ['the start past a shared article', ['der Hund', 'der Köter'], { prefix: 'der H' }],
  ['leading punctuation with the first letter', ['¿Qué tal?', '¿Cómo estás?'], { prefix: '¿Q' }],
  ['a letter with its vowel sign', ['किताब', 'पुस्तक'], { prefix: 'कि' }],
  [
    'the length of an answer that starts another',
    ['stor', 'stort'],
    { prefix: 's', letterCount: 4 },
  ],
  ['the last letter where only that differs', ['gato', 'gata'], { prefix: 'g', lastLetter: 'o' }],
  ['only the last of two letters', ['en', 'et'], { prefix: '', lastLetter: 'n' }],
  ['the whole of a one-letter answer', ['i', 'in'], { prefix: 'i', letterCount: 1 }],
])('shows %s', (_description, answers, expectedHint) => {
  expect(getSharedPromptHints(answers)[0]).toEqual(expectedHint)
})

test('gives no hint for different prompts', () => {
  const hints = getHints([
    { prompt: 'dog', answer: 'hund' },
    { prompt: 'cat', answer: 'katt' },
  ])

  expect(hints).toEqual([null, null])
})

test('gives no hint for answers that match each other', () => {
  expect(getSharedPromptHints(['hund', 'Hund!'])).toEqual([null, null])
})

test('gives no hint where the answer languages differ', () => {
  const hints = getHints([
    { prompt: 'dog', answer: 'hund' },
    { prompt: 'dog', answer: 'perro', languagePair: { promptLang: 'en', answerLang: 'es' } },
  ])

  expect(hints).toEqual([null, null])
})

test('treats prompts that differ only in case as shared', () => {
  const hints = getHints([
    { prompt: 'Big', answer: 'stor' },
    { prompt: 'big', answer: 'diger' },
  ])

  expect(hints).toEqual([{ prefix: 's' }, { prefix: 'd' }])
})

test('a hint is true of its own answer and of no other', () => {
  const answerArbitrary = fc.string({
    unit: fc.constantFrom('a', 'b', 'c'),
    minLength: 1,
    maxLength: 5,
  })

  fc.assert(
    fc.property(fc.uniqueArray(answerArbitrary, { minLength: 2 }), (answers) => {
      const [{ prefix, lastLetter = '', letterCount }] = getSharedPromptHints(answers)

      const describedAnswers = answers
        .filter((answer) => answer.startsWith(prefix) && answer.endsWith(lastLetter))
        .filter((answer) => letterCount === undefined || answer.length === letterCount)
      expect(describedAnswers).toEqual([answers[0]])
    }),
    { seed: 1, numRuns: 500 },
  )
})
