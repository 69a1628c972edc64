import { encodeClassTest, parseImport, type WordListContent } from '@tallyword/core'

import { digestSha256 } from '../../browser/digest-sha256'
import { getListContent } from '../word-lists/submitted-list'

export type LinkErrorCode =
  'incompleteLink' | 'damagedClassTest' | 'unsupportedVersion' | 'tooLarge'

/** Has no items, so that the page cannot show an answer. */
interface SharedClassTest {
  name: string
  itemCount: number
  siteLink: string
  fileText: string
}

export type SharedContent =
  | { kind: 'wordList'; list: WordListContent }
  | { kind: 'classTest'; classTest: SharedClassTest }
  | { kind: 'error'; code: LinkErrorCode }

export async function readSharedLink(url: string): Promise<SharedContent> {
  // Messaging apps add query parameters, and a host may redirect to open/index.html.
  const { origin, hash } = new URL(url)
  const siteLink = `${origin}/open/${hash}`
  const parsed = await parseImport({ content: siteLink }, digestSha256)

  const list = getListContent(parsed)
  if (list) return { kind: 'wordList', list }
  if (parsed.kind === 'classTest') {
    const { name, items } = parsed.classTest
    const fileText = await encodeClassTest(parsed.classTest, digestSha256)
    return { kind: 'classTest', classTest: { name, itemCount: items.length, siteLink, fileText } }
  }
  const code = parsed.kind === 'error' ? parsed.code : null
  const hasOwnMessage =
    code === 'damagedClassTest' || code === 'unsupportedVersion' || code === 'tooLarge'
  return { kind: 'error', code: hasOwnMessage ? code : 'incompleteLink' }
}
