// Soft hyphen, zero-width space, word joiner, byte order mark and iOS's dictation placeholder.
// The zero-width joiner and non-joiner are kept: Persian and Indic scripts need them to render.
const ZERO_WIDTH_CHARACTERS = /[\u00AD\u200B\u2060\uFEFF\uFFFC]/g
// Excludes a single space, so that text which is already clean is not copied.
const WHITESPACE_OR_CONTROL_RUN = /[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu
// Visible characters below U+0300, where NFC changes nothing, with single spaces between words.
const NORMALIZED_LATIN_TEXT = /^[!-~¡-¬®-\u02FF]+(?: [!-~¡-¬®-\u02FF]+)*$/
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\uFFFC]/u

// NFC takes quadratic time on a run of combining marks. Longer text exceeds every field's limit.
const MAX_NORMALIZED_LENGTH = 2000

/** Returns the form in which user text is stored: NFC, one line, single spaces, trimmed. */
export function normalizeStoredText(text: string): string {
  // The steps below are a large part of an import's time on Hermes.
  if (text.length <= MAX_NORMALIZED_LENGTH && NORMALIZED_LATIN_TEXT.test(text)) return text
  const line = text
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replace(WHITESPACE_OR_CONTROL_RUN, ' ')
    .trim()
  return line.length > MAX_NORMALIZED_LENGTH ? line : line.normalize('NFC')
}

export function isBlankText(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text)
}

export function exceedsLength(text: string, maxLength: number): boolean {
  // A string never has more code points than UTF-16 code units, so most calls skip the count.
  return text.length > maxLength && Array.from(text).length > maxLength
}

/** Returns the first `maxLength` code points of `text`, without trailing whitespace. */
export function truncateText(text: string, maxLength: number): string {
  // A code point has at most two code units, so the rest of a long text is never read.
  const codePoints = Array.from(text.slice(0, 2 * maxLength))
  return codePoints.slice(0, maxLength).join('').trimEnd()
}
