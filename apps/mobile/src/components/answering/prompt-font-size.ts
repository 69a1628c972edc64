const FONT_SIZES = [56, 44, 36, 28, 24, 20]
const MIN_FONT_SIZE = 17
export const LINE_HEIGHT_RATIO = 1.33

// Widths as a fraction of the font size. The average is on the wide side for Nunito ExtraBold.
const AVERAGE_CHARACTER_WIDTH = 0.58
const FULL_WIDTH_CHARACTERS = /[\u3000-\u9FFF\uAC00-\uD7AF\uFF01-\uFF60]/g

interface TextArea {
  width: number
  height: number
}

/**
 * Returns the largest font size up to `maxFontSize` at which `text` is estimated to fit `area`
 * without a break inside a word, or the minimum size if none fits.
 */
export function getPromptFontSize(text: string, area: TextArea, maxFontSize: number): number {
  // A line can break after any full-width character, and each is about two characters wide.
  const words = text.replace(FULL_WIDTH_CHARACTERS, '$& ').trim().split(/ +/)

  function fitsArea(fontSize: number): boolean {
    const lineLength = area.width / (fontSize * AVERAGE_CHARACTER_WIDTH)
    if (words.some((word) => word.length > lineLength)) return false
    return countLines(words, lineLength) * fontSize * LINE_HEIGHT_RATIO <= area.height
  }

  return FONT_SIZES.find((size) => size <= maxFontSize && fitsArea(size)) ?? MIN_FONT_SIZE
}

function countLines(words: readonly string[], lineLength: number): number {
  let lineCount = 1
  let column = 0
  for (const word of words) {
    if (column + word.length > lineLength) {
      lineCount += 1
      column = 0
    }
    column += word.length + 1
  }
  return lineCount
}
