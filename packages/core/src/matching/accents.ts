/** Letters of a language's alphabet that look like accented forms of other letters. */
const DISTINCT_LETTERS = new Map([
  ['da', ['æ', 'ø', 'å']],
  ['no', ['æ', 'ø', 'å']],
  ['fi', ['å', 'ä', 'ö']],
  ['sv', ['å', 'ä', 'ö']],
  ['es', ['ñ']],
])

/** Letters that have no canonical decomposition. */
const PLAIN_SPELLINGS = new Map([
  ['æ', 'ae'],
  ['œ', 'oe'],
  ['ß', 'ss'],
  ['đ', 'd'],
  ['ħ', 'h'],
  ['ı', 'i'],
  ['ł', 'l'],
  ['ø', 'o'],
  ['ŧ', 't'],
])

const HEBREW_POINTS = /[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7]/g
const ARABIC_VOWEL_POINTS = /[\u064B-\u0652\u0670]/g
const LATIN_OR_GREEK_LETTER = /([\p{Script=Latin}\p{Script=Greek}])(\p{M}*)/gu
// Only a vowel carries stress. On a consonant the acute forms a letter, as in Macedonian ѓ and ќ.
const MARKED_CYRILLIC_VOWEL = /[аеиоуыэюяъєі]\p{M}+/giu
const MARKED_CYRILLIC_IE = /[еЕ]\p{M}+/gu
const STRESS_MARKS = /[\u0300\u0301]/g
const DIAERESIS = /\u0308/g

/** Removes accents and vowel points, and keeps the case. Marks of other scripts are kept. */
export function foldAccents(text: string, answerLang: string): string {
  const distinctLetters = DISTINCT_LETTERS.get(answerLang) ?? []
  return text
    .normalize('NFD')
    .replace(HEBREW_POINTS, '')
    .replace(ARABIC_VOWEL_POINTS, '')
    .replace(MARKED_CYRILLIC_VOWEL, (letter) => letter.replace(STRESS_MARKS, ''))
    .replace(MARKED_CYRILLIC_IE, (letter) => letter.replace(DIAERESIS, ''))
    .replace(LATIN_OR_GREEK_LETTER, (_letter, base: string, marks: string) =>
      foldLetter(base, marks, distinctLetters),
    )
    .normalize('NFC')
}

function foldLetter(base: string, marks: string, distinctLetters: readonly string[]): string {
  // A distinct letter can carry a further accent: Danish ǻ folds to å.
  const forms = [base, ...Array.from(marks, (mark) => (base + mark).normalize('NFC'))]
  const distinctLetter = forms.find((form) => distinctLetters.includes(form.toLowerCase()))
  if (distinctLetter) return distinctLetter

  const lowerCaseBase = base.toLowerCase()
  const plainSpelling = PLAIN_SPELLINGS.get(lowerCaseBase)
  if (!plainSpelling) return base
  return base === lowerCaseBase ? plainSpelling : plainSpelling.toUpperCase()
}
