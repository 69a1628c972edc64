import { DEFAULT_MATCHING_OPTIONS, findMinorDifference, isAnswerCorrect } from '.'

function buildComparison(answerLang, expectedAnswer, givenAnswer, optionOverrides = {}) {
  const matchingOptions = { ...DEFAULT_MATCHING_OPTIONS, ...optionOverrides }
  return { answerLang, expectedAnswer, givenAnswer, matchingOptions }
}

describe('isAnswerCorrect with the default options', () => {
  test.each([
    ['outer whitespace and case', 'en', 'dog', '  Dog '],
    ['inner whitespace', 'en', 'ice cream', 'ice   cream'],
    ['no-break space', 'no', 'en\u00A0hund', 'en hund'],
    ['zero-width space', 'no', 'hund\u200B', 'hund'],
    ['dictation placeholder and full stop', 'no', 'hund', 'Hund.\uFFFC'],
    ['decomposed input', 'de', 'Tür', 'Tu\u0308r'],
    ['curly apostrophe', 'en', "don't", 'don’t'],
    ['en dash as hyphen', 'no', 'e–post', 'e-post'],
    ['full-width digit', 'ja', '3月', '３月'],
    ['non-ASCII case', 'no', 'øl', 'Øl'],
    ['Turkish dotted capital', 'tr', 'iyi', 'İyi'],
    ['Turkish dotless capital', 'tr', 'ılık', 'Ilık'],
    ['final sigma', 'el', 'φως', 'φωσ'],
    ['Spanish question marks', 'es', '¿Qué tal?', 'qué tal'],
    ['comma between words', 'en', 'Yes, please.', 'yes please'],
    ['space before question mark', 'fr', 'Ça va ?', 'ça va'],
    ['brackets', 'en', '(to) run', 'to run'],
    ['Japanese full stop', 'ja', '元気です。', '元気です'],
    ['punctuation-only answer', 'en', '?', '?'],
    ['tab and line break', 'en', 'ice cream', 'ice\tcream\n'],
    ['ideographic space', 'ja', '山田 太郎', '山田\u3000太郎'],
    ['soft hyphen', 'de', 'Kranken\u00ADhaus', 'Krankenhaus'],
    ['direction marks', 'he', '\u200Fספר\u200E', 'ספר'],
    ['Persian zero-width non-joiner', 'fa', 'می\u200Cروم', 'میروم'],
    ['decomposed Hangul', 'ko', '한', '\u1112\u1161\u11AB'],
    ['half-width katakana', 'ja', 'ガス', 'ｶﾞｽ'],
    ['Latin ligature', 'en', 'ﬁbula', 'fibula'],
    ['micro sign as mu', 'en', '5 \u00B5g', '5 μg'],
    ['typographic minus sign', 'en', 'Cl−', 'Cl-'],
    ['capital I outside Turkish', 'en', 'ice', 'Ice'],
    ['dotted capital outside Turkish', 'en', 'İzmir', 'izmir'],
    ['Greek capitals', 'el', 'φως', 'ΦΩΣ'],
    ['Cyrillic case', 'ru', 'Москва', 'москва'],
    ['capital sharp s', 'de', 'groß', 'GROẞ'],
    ['Arabic question mark', 'ar', 'كيف حالك؟', 'كيف حالك'],
    ['Hindi danda', 'hi', 'नमस्ते।', 'नमस्ते'],
    ['Greek question mark', 'el', 'Τι κάνεις\u037E', 'τι κάνεις'],
    ['Japanese comma between words', 'ja', 'はい、元気です。', 'はい元気です'],
    ['Chinese comma between words', 'zh', '你好，世界！', '你好世界'],
    ['comma after a supplementary ideograph', 'ja', '𠮷、A', '𠮷A'],
    ['Chinese comma before a number', 'zh', '好，3点见', '好3点见'],
    ['corner brackets', 'ja', '「コーヒー」', 'コーヒー'],
    ['spaced guillemets', 'fr', '« oui »', 'oui'],
    ['decimal point after a bracket', 'en', '(.5 mg)', '.5 mg'],
    ['ellipsis before a number', 'en', '...5 more', '5 more'],
  ])('accepts: %s', (_description, language, expected, given) => {
    expect(isAnswerCorrect(buildComparison(language, expected, given))).toBe(true)
  })

  test.each([
    ['missing space', 'en', 'ice cream', 'icecream'],
    ['superscript digit', 'en', '10²', '102'],
    ['Turkish dotless letter', 'tr', 'ılık', 'ilik'],
    ['sharp s is significant', 'de', 'Maße', 'Masse'],
    ['accent is significant', 'fr', 'café', 'cafe'],
    ['apostrophe inside a word', 'en', "it's", 'its'],
    ['Japanese long vowel', 'ja', 'コーヒー', 'コーヒ'],
    ['plus sign', 'en', 'Na+', 'Na'],
    ['minus sign', 'en', 'Cl-', 'Cl'],
    ['decimal point', 'en', '0.5 mg', '05 mg'],
    ['leading decimal point', 'en', '.5 mg', '5 mg'],
    ['percent sign', 'en', '5%', '5'],
    ['different punctuation-only answer', 'en', '?', '!'],
    ['empty answer', 'en', '...', ''],
    ['one of two alternatives', 'en', 'big, large', 'big'],
    ['subscript digit', 'en', 'CO₂', 'CO2'],
    ['one wrong letter', 'no', 'pinnsvin', 'pinsvin'],
    ['decimal point in Japanese', 'ja', '約3.5度', '約35度'],
    ['decimal comma', 'no', '0,5 mg', '05 mg'],
    ['leading decimal comma', 'no', ',5 mg', '5 mg'],
    ['negative number', 'en', '-5', '5'],
    ['hyphen inside a word', 'no', 'e-post', 'epost'],
    ['slash in a unit', 'en', 'mg/kg', 'mg kg'],
    ['brackets inside a word', 'en', 'Ca(OH)2', 'CaOH2'],
    ['different emoticon', 'en', ':-)', ':-('],
    ['punctuation for a word', 'en', 'dog', '.'],
  ])('rejects: %s', (_description, language, expected, given) => {
    expect(isAnswerCorrect(buildComparison(language, expected, given))).toBe(false)
  })
})

describe('isAnswerCorrect without ignoreCase', () => {
  const options = { ignoreCase: false }

  test.each([['same case', 'de', 'Hund', ' Hund. ']])(
    'accepts: %s',
    (_description, language, expected, given) => {
      expect(isAnswerCorrect(buildComparison(language, expected, given, options))).toBe(true)
    },
  )

  test.each([
    ['case is significant', 'de', 'Hund', 'hund'],
    ['non-ASCII case', 'no', 'øl', 'Øl'],
  ])('rejects: %s', (_description, language, expected, given) => {
    expect(isAnswerCorrect(buildComparison(language, expected, given, options))).toBe(false)
  })
})

describe('isAnswerCorrect with ignoreAccents', () => {
  const options = { ignoreAccents: true }

  test.each([
    ['accent ignored', 'fr', 'café', 'cafe'],
    ['umlaut ignored', 'de', 'Tür', 'Tur'],
    ['sharp s folded', 'de', 'groß', 'gross'],
    ['stroke letter folded', 'pl', 'mały', 'maly'],
    ['Norwegian accent', 'no', 'idé', 'ide'],
    ['Spanish accent', 'es', 'canción', 'cancion'],
    ['Russian stress mark', 'ru', 'вода\u0301', 'вода'],
    ['Russian ё', 'ru', 'ёлка', 'елка'],
    ['Hebrew vowel points', 'he', 'סֵפֶר', 'ספר'],
    ['Arabic vowel points', 'ar', 'كِتَاب', 'كتاب'],
    ['stacked Vietnamese accents', 'vi', 'Đường', 'duong'],
    ['French ligature', 'fr', 'cœur', 'coeur'],
    ['Latin macron', 'la', 'amīcus', 'amicus'],
    ['Turkish letters', 'tr', 'ışık', 'isik'],
    ['Greek accent', 'el', 'οδός', 'ΟΔΟΣ'],
    ['å outside the Nordic languages', 'en', 'ångström', 'angstrom'],
    ['ñ outside Spanish', 'en', 'jalapeño', 'jalapeno'],
    ['accent on Danish å', 'da', 'gǻr', 'går'],
    ['stress mark on ї', 'uk', 'Украї\u0301на', 'Україна'],
  ])('accepts: %s', (_description, language, expected, given) => {
    expect(isAnswerCorrect(buildComparison(language, expected, given, options))).toBe(true)
  })

  test.each([
    ['Norwegian letter å', 'no', 'får', 'far'],
    ['Norwegian letter ø', 'no', 'før', 'for'],
    ['Spanish letter ñ', 'es', 'caña', 'cana'],
    ['Russian letter й', 'ru', 'мой', 'мои'],
    ['Japanese voicing mark', 'ja', 'ぶた', 'ふた'],
    ['Hindi vowel sign', 'hi', 'काम', 'कम'],
    ['Danish letter æ', 'da', 'læse', 'laese'],
    ['decomposed Norwegian å', 'no', 'fa\u030Ar', 'far'],
    ['Swedish letter ä', 'sv', 'här', 'har'],
    ['Finnish letter ö', 'fi', 'söi', 'soi'],
    ['Ukrainian letter ї', 'uk', 'їсти', 'істи'],
    ['Belarusian letter ў', 'be', 'воўк', 'воук'],
    ['Macedonian letter ќ', 'mk', 'ноќ', 'нок'],
    ['Arabic hamza', 'ar', 'سأل', 'سال'],
    ['Thai tone mark', 'th', 'ไม้', 'ไม'],
  ])('rejects: %s', (_description, language, expected, given) => {
    expect(isAnswerCorrect(buildComparison(language, expected, given, options))).toBe(false)
  })
})

describe('isAnswerCorrect without trimPunctuation', () => {
  const options = { trimPunctuation: false }

  test.each([
    ['acute accent as apostrophe', 'fr', 'l´eau', "l'eau"],
    ['German quotes', 'de', '„Hallo“', '"Hallo"'],
    ['ellipsis character', 'en', 'well…', 'well...'],
    ['full-width question mark', 'zh', '好吗？', '好吗?'],
  ])('accepts: %s', (_description, language, expected, given) => {
    expect(isAnswerCorrect(buildComparison(language, expected, given, options))).toBe(true)
  })

  test.each([
    ['punctuation is significant', 'en', 'Hello!', 'Hello'],
    ['missing brackets', 'en', '(to) run', 'to run'],
  ])('rejects: %s', (_description, language, expected, given) => {
    expect(isAnswerCorrect(buildComparison(language, expected, given, options))).toBe(false)
  })
})

describe('isAnswerCorrect with ignoreAccents and without ignoreCase', () => {
  const options = { ignoreAccents: true, ignoreCase: false }

  test.each([
    ['pl', 'Łódź', 'Lodz', true],
    ['pl', 'Łódź', 'lodz', false],
    ['no', 'Ål', 'Al', false],
  ])('%s: %s against %s is %s', (language, expected, given, isCorrect) => {
    expect(isAnswerCorrect(buildComparison(language, expected, given, options))).toBe(isCorrect)
  })
})

describe('findMinorDifference', () => {
  const options = { ignoreCase: false, trimPunctuation: false }

  test.each([
    ['de', 'Tür', 'tür', 'case'],
    ['de', 'Tür', 'Tur', 'accents'],
    ['de', 'Tür', 'tur', 'caseAndAccents'],
    ['de', 'Hallo!', 'Hallo', 'punctuation'],
    ['de', 'Tür', 'Tor', null],
    ['de', 'Tür', 'Tür', null],
    ['no', 'får', 'far', null],
  ])('%s: %s against %s is %s', (language, expected, given, difference) => {
    expect(findMinorDifference(buildComparison(language, expected, given, options))).toBe(
      difference,
    )
  })
})
