// Sentence punctuation of every script, brackets and quotes. Signs and hyphens are not included.
const PUNCTUATION_RUN = /[\p{Terminal_Punctuation}\p{Ps}\p{Pe}\p{Pi}\p{Pf}"'¡¿]+/gu
const LETTER_OR_NUMBER = /[\p{L}\p{N}]/u
// Chinese and Japanese have no spaces, so any of their characters can end or start a word.
const WORD_BOUNDARY = /[ ー\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u
const DIGIT = /\p{Nd}/u
// The last dot of an ellipsis is not a decimal separator.
const FINAL_DECIMAL_SEPARATOR = /(?<!\.)[.,]$/

/** Removes punctuation at the edges of words. Text without a letter or number is unchanged. */
export function trimPunctuation(text: string): string {
  if (!LETTER_OR_NUMBER.test(text)) return text

  return text.replace(PUNCTUATION_RUN, (run, startIndex: number) => {
    const previousCharacter = getCharacterBefore(text, startIndex)
    const nextCharacter = getCharacterAt(text, startIndex + run.length)
    if (!WORD_BOUNDARY.test(previousCharacter + nextCharacter)) return run
    // The separator in ".5 mg" belongs to the number.
    const startsNumber = previousCharacter === ' ' && DIGIT.test(nextCharacter)
    return startsNumber ? (FINAL_DECIMAL_SEPARATOR.exec(run)?.[0] ?? '') : ''
  })
}

/** Returns the code point that ends at `index`, or a space at the start of `text`. */
function getCharacterBefore(text: string, index: number): string {
  return Array.from(text.slice(Math.max(0, index - 2), index)).pop() ?? ' '
}

/** Returns the code point that starts at `index`, or a space at the end of `text`. */
function getCharacterAt(text: string, index: number): string {
  return Array.from(text.slice(index, index + 2))[0] ?? ' '
}
