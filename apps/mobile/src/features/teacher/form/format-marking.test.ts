import { formatMarking } from './format-marking'

test.each([
  ['Answers must match exactly', false, false, false],
  ['Ignores accents', false, true, false],
  ['Ignores case and punctuation', true, false, true],
  ['Ignores case, accents and punctuation', true, true, true],
])('formats "%s"', (expected, ignoreCase, ignoreAccents, trimPunctuation) => {
  expect(formatMarking({ ignoreCase, ignoreAccents, trimPunctuation })).toBe(expected)
})
