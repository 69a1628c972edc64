import { createTextSchema, getLanguageName, normalizeStoredText, resolveDeviceLanguage } from '.'

describe('normalizeStoredText', () => {
  test.each([
    ['trims and collapses whitespace', '  ice \u00A0 cream ', 'ice cream'],
    ['collapses plain spaces', 'ice  cream ', 'ice cream'],
    ['removes a soft hyphen', 'is\u00ADkrem', 'iskrem'],
    ['replaces a line break with a space', 'går\r\ngikk', 'går gikk'],
    ['composes combining marks', 'bla\u030A', 'blå'],
    ['removes the dictation placeholder', 'hund\uFFFC', 'hund'],
    ['keeps the Persian zero-width non-joiner', 'می\u200Cروم', 'می\u200Cروم'],
  ])('%s', (_description, text, expectedText) => {
    expect(normalizeStoredText(text)).toBe(expectedText)
  })
})

describe('createTextSchema', () => {
  test.each([
    ['whitespace', '  ', 'empty'],
    ['invisible characters', '\u200E\u200D', 'empty'],
    ['text over maxLength', 'abcd', 'tooLong'],
  ])('rejects %s', (_description, text, expectedErrorCode) => {
    expect(createTextSchema(3).safeParse(text).error.issues[0].message).toBe(expectedErrorCode)
  })

  test('counts a surrogate pair as one character', () => {
    expect(createTextSchema(3).parse('𠮷𠮷𠮷')).toBe('𠮷𠮷𠮷')
  })
})

describe('resolveDeviceLanguage', () => {
  test.each([
    [['nb'], 'no'],
    [['nn'], 'no'],
    [['se', 'de'], 'de'],
    [['se'], 'en'],
  ])('resolves %j to %s', (deviceLanguageCodes, expectedCode) => {
    expect(resolveDeviceLanguage(deviceLanguageCodes)).toBe(expectedCode)
  })
})

test('getLanguageName falls back to the code of an unlisted language', () => {
  expect(getLanguageName('se')).toBe('SE')
})
