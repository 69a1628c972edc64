import { DEFAULT_MATCHING_OPTIONS, diffAnswers } from '.'

/** Returns the expected and the given answer, with each marked segment in square brackets. */
function formatDiff(expectedAnswer, givenAnswer, optionOverrides = {}) {
  const matchingOptions = { ...DEFAULT_MATCHING_OPTIONS, ...optionOverrides }
  const diff = diffAnswers({ expectedAnswer, givenAnswer, answerLang: 'en', matchingOptions })
  return [diff.expectedSegments, diff.givenSegments].map((segments) =>
    segments.map(({ text, isDifferent }) => (isDifferent ? `[${text}]` : text)).join(''),
  )
}

test.each([
  ['a missing and an extra letter', 'pinnsvin', 'pinsvine', ['pin[n]svin', 'pinsvin[e]']],
  ['adjacent letters as one segment', 'sommerfugl', 'somfugl', ['som[mer]fugl', 'somfugl']],
  ['a missing space', 'ice cream', 'icecream', ['ice[ ]cream', 'icecream']],
  [
    'a missing word as a whole',
    'one which is red',
    'one is red',
    ['one [which] is red', 'one is red'],
  ],
  ['an extra word as a whole', 'hunden', 'en hunden', ['hunden', '[en] hunden']],
  [
    'an unrelated word as a whole',
    'I like green tea',
    'I like sweet tea',
    ['I like [green] tea', 'I like [sweet] tea'],
  ],
  ['a letter together with its accent', 'Tür', 'Tu\u0301r', ['T[ü]r', 'T[ú]r']],
  ['a consonant together with its vowel sign', 'किताब', 'कताब', ['[कि]ताब', '[क]ताब']],
  ['a whole conjunct', 'नमस्ते', 'नमते', ['नम[स्ते]', 'नम[ते]']],
  ['a whole surrogate pair', '𠮷野家', '吉野家', ['[𠮷]野家', '[吉]野家']],
  ['accents that are most of a word', 'été', 'ete', ['[é]t[é]', '[e]t[e]']],
  ['no ignored case or punctuation', '¿Qué tal?', 'que tal.', ['¿Qu[é] tal?', 'qu[e] tal.']],
  ['no ignored space', 'Ça va ?', ' ca  va ', ['[Ç]a va ?', '[c]a va']],
  ['nothing in unrelated answers', 'pinnsvin', 'ekorn', ['pinnsvin', 'ekorn']],
  ['nothing after an empty answer', 'hund', '', ['hund', '']],
])('marks %s', (_description, expectedAnswer, givenAnswer, expectedDiff) => {
  expect(formatDiff(expectedAnswer, givenAnswer)).toEqual(expectedDiff)
})

test('does not mark ß against ss with ignoreAccents', () => {
  expect(formatDiff('Straße', 'strassen', { ignoreAccents: true })).toEqual([
    'Straße',
    'strasse[n]',
  ])
})

test('marks a capital without ignoreCase', () => {
  expect(formatDiff('Hund', 'hund', { ignoreCase: false })).toEqual(['[H]und', '[h]und'])
})
