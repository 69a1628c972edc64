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
  // Not the colon of a URL scheme, a time such as 12:00, or a ratio such as I:E.
  [DELIMITERS.colon, /:(?!\/\/|(?<=\d:)\d|(?<=\b[A-Z]:)[A-Z]\b)|：/g],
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
