const NON_XML_CHARACTER = /(?![\t\n])[\uFFFE\uFFFF\p{Cc}\p{Surrogate}]/gu
// A spreadsheet reads _x0041_ as the escape for "A", and exceljs writes it as it is.
const ESCAPE_PREFIX = /_(?=x[\dA-F]{4}_)/gi

/** Returns `text` as a cell holds it. */
export function normalizeCellText(text: string): string {
  return text.replaceAll('\r\n', '\n').replace(NON_XML_CHARACTER, '\uFFFD').trim()
}

export function escapeCellText(text: string): string {
  return normalizeCellText(text).replace(ESCAPE_PREFIX, '_x005F_')
}
