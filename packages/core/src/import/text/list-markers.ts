import { detectDelimiter, sampleLines } from './detect-delimiter'
import { type Line, replaceInLines } from './lines'
import { countPairs } from './rows'

// In the order in which they nest: `> 1. dog - hund`.
const LIST_MARKERS = [
  /^>[> ]{0,10}(?: |$)/, // e-mail quoting
  /^\s*(?:[-–—*+]\s|[•◦▪‣·●○■\uF0B7])\s*/, // bullets; Word copies its own as U+F0B7
  /^\s*\(?\d{1,5}(?:\.?\)|\.)(?:\s+|(?=\p{L}))/u, // numbering
  /^\s*[a-z]\)\s+/, // lettering; `(a) dog` has an optional article instead
  /^\s*(?:\[[ xX]\]|[☐☑☒])\s+/, // checkboxes
]
// `> 38 °C`, but not quoted numbering such as `> 1. dog`.
const GREATER_THAN_NUMBER = /^> (?!\d+[.)]\s)\d/

/** Removes each kind of marker that most lines start with. */
export function removeListMarkers(lines: Line[]): Line[] {
  return LIST_MARKERS.reduce(
    (currentLines, marker) =>
      isListMarker(marker, sampleLines(currentLines))
        ? replaceInLines(currentLines, marker, '')
        : currentLines,
    lines,
  )
}

function isListMarker(marker: RegExp, lines: Line[]): boolean {
  const markedLines = lines.filter(({ text }) => marker.test(text))
  if (markedLines.length < 2 || hasUnorderedNumbers(markedLines)) return false
  if (markedLines.every(({ text }) => GREATER_THAN_NUMBER.test(text))) return false
  // Pairs must remain, because in `1. - first` the number is the prompt.
  const remainders = replaceInLines(markedLines, marker, '')
  const delimiter = detectDelimiter(remainders)
  if (delimiter === undefined) return false
  return countPairs(remainders, delimiter) >= lines.length / 2
}

/** Tells dates such as `17. mai` from numbering, in which most numbers follow the one before. */
function hasUnorderedNumbers(lines: Line[]): boolean {
  const numbers = lines.map(({ text }) => parseInt(text, 10))
  if (numbers.some(Number.isNaN)) return false
  const successorCount = numbers.filter((number, index) => numbers[index - 1] === number - 1).length
  return successorCount < (numbers.length - 1) / 2
}
