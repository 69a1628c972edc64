import { decodeHTML } from 'entities/decode'

import { DELIMITERS } from './delimiters'
import type { Directives } from './directives'
import type { Line } from './lines'
import type { Row } from './rows'

const SOUND_TAG = /\[(?:sound|anki:play):[^[\]]*\]/g
const BLOCK_TAG = /<\/?(?:br|div|p|li|tr|td|hr|h\d)\b[^<>]*>/gi
const ANY_TAG = /<\/?[a-z][^<>]*>/gi
// Anki before 2.1.54 writes HTML without declaring it. A tag that is a whole cell is a word.
const UNDECLARED_HTML = /[^\s>](?:<br ?\/?>|<\/(?:div|span|font|b|i)>|&nbsp;)|<img src=/

// Markdown's `**dog**` and WhatsApp's `*dog*`. The anchors leave a quoted cell unchanged.
const BOLD_PROMPT = /^(\| ?)?(\*\*?)([^*]*[^*\s])\2(?!\p{L})/u
const BOLD_ANSWER = /(\s)(\*\*?)([^*\s][^*]*)\2\s*$/

export function removeBoldMarkers(line: Line): Line {
  if (!line.text.includes('*')) return line
  return { ...line, text: line.text.replace(BOLD_PROMPT, '$1$3').replace(BOLD_ANSWER, '$1$3') }
}

/** Removes Anki's sound tags and HTML. Text that cannot be an Anki export is left as it is. */
export function removeAnkiMarkup(rows: Row[], delimiter: string, directives: Directives): Row[] {
  if (delimiter !== DELIMITERS.tab && directives.lineCount === 0) return rows
  const isHtml = directives.isHtml ?? rows.some(({ text }) => UNDECLARED_HTML.test(text))
  return rows.map(({ lineNumber, text, cells }) => ({
    lineNumber,
    text,
    cells: cells.map((cell) => (isHtml ? convertHtmlToText(cell) : cell).replace(SOUND_TAG, '')),
  }))
}

function convertHtmlToText(html: string): string {
  return decodeHTML(html.replace(BLOCK_TAG, ' ').replace(ANY_TAG, ''))
}
