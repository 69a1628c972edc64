import { createListLink, isLinkSendable, type WordListContent } from '@tallyword/core'

// Android passes a shared message through a 1 MB buffer, as several UTF-16 copies.
const MAX_MESSAGE_CHARACTER_COUNT = 60_000

// Several times what fits in a link. Compressing a longer list would only delay the export sheet.
const MAX_LINK_CHARACTER_COUNT = 15_000

function countCharacters({ items }: WordListContent): number {
  return items.reduce((count, { prompt, answer }) => count + prompt.length + answer.length, 0)
}

export function exceedsMessageLimit(content: WordListContent): boolean {
  return countCharacters(content) > MAX_MESSAGE_CHARACTER_COUNT
}

/** Returns null if the link would be too long to send. */
export function createSendableLink(content: WordListContent, siteUrl: string): string | null {
  if (countCharacters(content) > MAX_LINK_CHARACTER_COUNT) return null
  const link = createListLink(content, siteUrl)
  return isLinkSendable(link) ? link : null
}
