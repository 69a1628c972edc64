import { createFileName } from '@tallyword/core'
import { GraduationCap, Layers } from 'lucide-react'
import type { ReactElement } from 'react'

import { OpenActions } from '../../components/OpenActions'
import { formatCount } from '../../format-count'
import { ListActions } from '../word-lists/ListActions'
import { ListFacts } from '../word-lists/ListFacts'
import { WordTable } from '../word-lists/WordTable'
import { LinkError } from './LinkError'
import type { SharedContent } from './read-shared-link'
import { SharedCard } from './SharedCard'

export function OpenPage({ content }: { content: SharedContent }): ReactElement {
  if (content.kind === 'error') return <LinkError code={content.code} />

  if (content.kind === 'classTest') {
    const { name, itemCount, siteLink, fileText } = content.classTest
    return (
      <SharedCard
        icon={GraduationCap}
        label="Class test"
        title={name}
        facts={<p className="muted">{formatCount(itemCount, 'word')}</p>}
        actions={
          <OpenActions
            siteLink={siteLink}
            fileName={createFileName(name, 'twtest')}
            fileText={fileText}
          />
        }
      />
    )
  }

  const { list } = content
  return (
    <SharedCard
      icon={Layers}
      label="Shared word list"
      title={list.title}
      facts={<ListFacts list={list} />}
      actions={<ListActions list={list} />}
    >
      <div className="card">
        <WordTable list={list} />
      </div>
    </SharedCard>
  )
}
