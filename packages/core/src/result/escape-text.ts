import { normalizeStoredText } from '../word-list'

const BIDI_CONTROL = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g
// In Unicode mode a surrogate pair is one code point, so this matches only unpaired halves.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu
const HYPHEN_BEFORE_HYPHEN = /-(?=[\s\p{Cf}]*-)/gu

/**
 * Returns `text` on one line, with a similar-looking character in place of each one that has a
 * meaning in the e-mail: the cell separator, the quote prefix and the hyphens of a marker.
 */
export function escapeText(text: string): string {
  return normalizeStoredText(text.replace(BIDI_CONTROL, ''))
    .replace(LONE_SURROGATE, '\uFFFD')
    .replaceAll('|', '¦')
    .replaceAll('>', '›')
    .replace(HYPHEN_BEFORE_HYPHEN, '–')
}

/** A forward repeats the name outside the markers, where a colon would let it imitate a field. */
export function escapeStudentName(studentName: string): string {
  return escapeText(studentName).replaceAll(':', '∶')
}
