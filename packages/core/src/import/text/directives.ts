import type { Line } from './lines'

/** What Excel's `sep=` line and Anki's `#key:value` lines declare about the text after them. */
export interface Directives {
  lineCount: number
  delimiter?: string
  title?: string
  isHtml?: boolean
  /** Anki's columns for a note's identifier, type, deck and tags. */
  metadataColumnIndexes: number[]
}

const EXCEL_DIRECTIVE = /^"?(sep)=([^"])"?[\s;,]*$/i
const ANKI_DIRECTIVE =
  /^#(separator|html|columns|if matches|(?:guid|notetype|deck|tags)(?: column)?):(.*)$/

const ANKI_SEPARATORS = new Map([
  ['tab', '\t'],
  ['semicolon', ';'],
  ['comma', ','],
  ['pipe', '|'],
  ['colon', ':'],
  ['space', ' '],
])

export function readDirectives(lines: Line[]): Directives {
  const values = new Map<string, string>()
  let lineCount = 0
  for (const { text } of lines) {
    const [, key, value = ''] = EXCEL_DIRECTIVE.exec(text) ?? ANKI_DIRECTIVE.exec(text) ?? []
    if (key === undefined) break
    // A value that is only whitespace is a literal tab or space.
    values.set(key.toLowerCase(), value.trim() || value)
    lineCount++
  }

  const separator = values.get('sep') || values.get('separator') || undefined
  const html = values.get('html')
  return {
    lineCount,
    delimiter: separator && (ANKI_SEPARATORS.get(separator.toLowerCase()) ?? separator),
    title: values.get('deck')?.replaceAll('::', ': '),
    isHtml: html === undefined ? undefined : html.toLowerCase() === 'true',
    metadataColumnIndexes: [...values]
      .filter(([key]) => key.endsWith(' column'))
      .map(([, columnNumber]) => Number(columnNumber) - 1),
  }
}
