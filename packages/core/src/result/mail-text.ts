import { stripMailFormatting } from '../encoding'
import { normalizeStoredText } from '../word-list'

export function isSameMailText(first: string, second: string): boolean {
  return stripMailFormatting(first) === stripMailFormatting(second)
}

/** Returns `text` for display: on one line and without quote prefixes. */
export function unquoteMailText(text: string): string {
  return normalizeStoredText(text.replaceAll('>', ''))
}

/**
 * Splits `text` where the zero-width pattern `boundary` matches in `stripMailFormatting(text)`,
 * so the parts do not depend on how a mail client wrapped or quoted it.
 */
export function splitMailText(text: string, boundary: RegExp): string[] {
  let endIndex = 0
  return stripMailFormatting(text)
    .split(boundary)
    .map((strippedPart) => {
      const startIndex = endIndex
      for (const character of strippedPart) {
        endIndex = text.indexOf(character, endIndex) + character.length
      }
      return text.slice(startIndex, endIndex)
    })
}
