import {
  createFileName,
  createListLink,
  serializeListFile,
  type WordListContent,
} from '@tallyword/core'
import type { ReactElement } from 'react'

import { OpenActions } from '../../components/OpenActions'

export function ListActions({ list }: { list: WordListContent }): ReactElement {
  return (
    <OpenActions
      siteLink={createListLink(list, './')}
      fileName={createFileName(list.title, 'twlist')}
      fileText={serializeListFile(list)}
    />
  )
}
