import { normalizeStoredText, truncateText } from '../../word-list'

const MAX_EXCERPT_LENGTH = 40

/** Returns the start of `text` on one line, for quoting in the preview. */
export function createExcerpt(text: string): string {
  const trimmedText = text.trim()
  const excerpt = truncateText(trimmedText, MAX_EXCERPT_LENGTH)
  return normalizeStoredText(excerpt === trimmedText ? excerpt : `${excerpt}…`)
}
