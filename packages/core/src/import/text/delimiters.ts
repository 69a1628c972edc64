/** In tie order: of two delimiters that split the rows equally well, the earlier one wins. */
export const DELIMITERS = {
  tab: '\t',
  semicolon: ';',
  dash: ' - ',
  arrow: '→',
  equals: '=',
  pipe: '|',
  comma: ',',
  colon: ':',
} as const

// Delimiters that have several spellings, or that must not match everywhere.
const DELIMITER_PATTERNS = new Map<string, RegExp>([
  // Of two in a row, the first is a German plural ending: `das Zimmer, - - room`.
  [DELIMITERS.dash, /\s(?:--?|[‐‑‒–—―−])(?:\s(?![-–] )|$)/g],
  [DELIMITERS.arrow, /--?>|=>|[→⇒]/g],
  [DELIMITERS.equals, /[=＝]/g],
  // Not the comma inside a number, if the line also has one with a space: `1 g, 1,000 mg`.
  [DELIMITERS.comma, /,(?!(?<=\d,)\d(?:.{0,200}, |(?<=, .{0,200})))/g],
  // Not the colon of a URL scheme, a time such as 12:00, or a prompt such as `I:E ratio: …`.
  [DELIMITERS.colon, /:(?!\/\/|(?<=\d:)\d|\S.{0,200}: )|：/g],
  ['  ', / {2,}/g],
])

const REGEXP_SYNTAX_CHARACTER = /[\\^$.*+?()[\]{}|]/g

/** Returns a global pattern that matches each occurrence of `delimiter`. */
export function createDelimiterPattern(delimiter: string): RegExp {
  return (
    DELIMITER_PATTERNS.get(delimiter) ??
    new RegExp(delimiter.replace(REGEXP_SYNTAX_CHARACTER, '\\$&'), 'g')
  )
}
