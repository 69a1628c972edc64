import fc from 'fast-check'

import { normalizeAnswer } from './normalize'

// Characters that one of the normalisation steps treats specially, so that the steps interact.
const SPECIAL_CHARACTERS = [
  ..."aAeiIİıJnñÅåǻæØßẞŁΣςόᾳеЁиїかｶﾞ𠮷ー5５.,…!?¿()«»'’´-–+。、 \t",
  ...'\u0300\u0301\u0303\u0307\u0308\u030A\u030C\u0323\u05B8\u064E\u3099\u00A0\u200B\u200D\uFFFC',
]

const rulesArbitrary = fc.record({
  answerLang: fc.constantFrom('en', 'no', 'sv', 'es', 'tr'),
  matchingOptions: fc.record({
    ignoreCase: fc.boolean(),
    ignoreAccents: fc.boolean(),
    trimPunctuation: fc.boolean(),
  }),
})

test.each([
  ['special characters', fc.string({ unit: fc.constantFrom(...SPECIAL_CHARACTERS) })],
  ['any code points', fc.string({ unit: 'binary' })],
  ['any graphemes', fc.string({ unit: 'grapheme' })],
])('normalizeAnswer is idempotent for %s', (_description, textArbitrary) => {
  fc.assert(
    fc.property(textArbitrary, rulesArbitrary, (text, rules) => {
      const normalizedText = normalizeAnswer(text, rules)

      expect(normalizeAnswer(normalizedText, rules)).toBe(normalizedText)
    }),
    { seed: 1, numRuns: 3000 },
  )
})
