import type { WordListContent } from '@tallyword/core'
import type { ReactElement } from 'react'

import styles from './ListCard.module.css'
import { ListFacts } from './ListFacts'

const SAMPLE_ITEM_COUNT = 8

interface ListCardProps {
  list: WordListContent
  onPreview: () => void
}

export function ListCard({ list, onPreview }: ListCardProps): ReactElement {
  const sampleAnswers = list.items.slice(0, SAMPLE_ITEM_COUNT).map((item) => item.answer)
  return (
    <li className={`card stack-tight ${styles.card}`}>
      <h3>
        <button type="button" dir="auto" onClick={onPreview}>
          {list.title}
        </button>
      </h3>
      <p className={`caption ${styles.sample}`} lang={list.answerLang} dir="auto">
        {sampleAnswers.join(' · ')}
      </p>
      <ListFacts list={list} />
    </li>
  )
}
