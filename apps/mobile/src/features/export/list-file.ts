import { serializeListFile, type WordListContent } from '@tallyword/core'

import { createSharedFile } from '../../platform/shared-file'
import type { SharedFile } from '../../platform/sharing'

export function createListFile(content: WordListContent): SharedFile {
  const text = serializeListFile(content)
  return createSharedFile({ title: content.title, extension: 'twlist', text })
}
