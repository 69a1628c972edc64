export interface Line {
  lineNumber: number
  text: string
}

const LINE_BREAK = /\r\n?|[\u2028\u2029]/g
// Excludes what spreadsheets write for an empty row.
const CONTENT_CHARACTER = /[^\s;,]/
// A Markdown table's separator row, or the underline of a title.
const HORIZONTAL_RULE = /^(?=.*?(?:---|===|___))[\s|:=_+-]+$/

/** Returns the lines that have content, or the first `maxLineCount` of them. */
export function splitLines(text: string, maxLineCount: number): Line[] {
  const normalizedText = text.replace(LINE_BREAK, '\n')
  const lines: Line[] = []
  let startIndex = 0
  for (let lineNumber = 1; startIndex < normalizedText.length; lineNumber++) {
    const breakIndex = normalizedText.indexOf('\n', startIndex)
    const endIndex = breakIndex === -1 ? normalizedText.length : breakIndex
    const lineText = normalizedText.slice(startIndex, endIndex)
    if (hasContent(lineText)) lines.push({ lineNumber, text: lineText })
    if (lines.length === maxLineCount) break
    startIndex = endIndex + 1
  }
  return lines
}

function hasContent(lineText: string): boolean {
  return lineText !== '' && CONTENT_CHARACTER.test(lineText) && !HORIZONTAL_RULE.test(lineText)
}

export function replaceInLines(lines: Line[], pattern: RegExp, replacement: string): Line[] {
  return lines.map(({ lineNumber, text }) => ({
    lineNumber,
    text: text.replace(pattern, replacement),
  }))
}

/** Splits a list on one line, as in `dog = hund, cat = katt, …` or Quizlet's `dog,hund;cat,katt;`. */
export function splitSingleLineList(lines: Line[], maxLineCount: number): Line[] {
  const [line] = lines
  if (!line || lines.length > 1) return lines
  const segments = line.text.split(line.text.includes(';') ? ';' : ',', maxLineCount)
  const records = segments.filter(hasContent)
  // Two segments with commas are one pair, as in `yes, please;ja, takk`.
  const cellDelimiters = segments.length > 2 ? ['\t', ',', ' - ', ' – ', '=', ': '] : ['\t']
  const isList = cellDelimiters.some((delimiter) =>
    records.every((record) => record.includes(delimiter)),
  )
  return isList ? records.map((text) => ({ lineNumber: line.lineNumber, text })) : lines
}
