import { getLanguageName, type WordListContent } from '@tallyword/core'
import { ArrowRight } from 'lucide-react'
import type { ReactElement } from 'react'

import { Pill } from '../../components/Pill'
import { formatCount } from '../../format-count'

export function ListFacts({ list }: { list: WordListContent }): ReactElement {
  return (
    <p className="row caption">
      <Pill tone="primary">
        {getLanguageName(list.promptLang)}
        <ArrowRight size={14} role="img" aria-label="to" />
        {getLanguageName(list.answerLang)}
      </Pill>
      {formatCount(list.items.length, 'word')}
    </p>
  )
}
