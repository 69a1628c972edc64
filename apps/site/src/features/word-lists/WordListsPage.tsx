import type { WordListContent } from '@tallyword/core'
import { Search, SearchX } from 'lucide-react'
import { type ReactElement, useState } from 'react'

import { Button } from '../../components/Button'
import { ChipGroup } from '../../components/ChipGroup'
import { Dialog } from '../../components/Dialog'
import { EmptyState } from '../../components/EmptyState'
import { formatCount } from '../../format-count'
import { filterLists, getLanguageOptions, type ListFilter } from './filter-lists'
import { Hero } from './Hero'
import { ListActions } from './ListActions'
import { ListCard } from './ListCard'
import { ListFacts } from './ListFacts'
import { SubmissionGuide } from './SubmissionGuide'
import styles from './WordListsPage.module.css'
import { WordTable } from './WordTable'

const EMPTY_FILTER: ListFilter = { query: '', languageCode: null }

export function WordListsPage({ lists }: { lists: readonly WordListContent[] }): ReactElement {
  const [filter, setFilter] = useState(EMPTY_FILTER)
  const [previewedList, setPreviewedList] = useState<WordListContent | null>(null)
  const visibleLists = filterLists(lists, filter)

  return (
    <>
      <Hero />
      <div className={styles.search} role="search">
        <Search size={20} />
        <input
          type="search"
          aria-label="Search by title or language"
          placeholder="Search by title or language"
          value={filter.query}
          onChange={(event) => setFilter({ ...filter, query: event.target.value })}
        />
      </div>
      <ChipGroup
        label="Language"
        options={[{ value: null, label: 'All' }, ...getLanguageOptions(lists)]}
        selectedValue={filter.languageCode}
        onSelect={(languageCode) => setFilter({ ...filter, languageCode })}
      />
      <section className="stack-tight">
        <h2 className={visibleLists.length > 0 ? 'label' : 'visually-hidden'} aria-live="polite">
          {formatCount(visibleLists.length, 'list')}
        </h2>
        <ul className="unstyled-list card-grid">
          {visibleLists.map((list) => (
            <ListCard
              key={lists.indexOf(list)}
              list={list}
              onPreview={() => setPreviewedList(list)}
            />
          ))}
        </ul>
        {visibleLists.length === 0 && (
          <EmptyState
            icon={SearchX}
            heading={<h2>No lists found</h2>}
            message="Try another word or language. You can also make the list in the app and share it here."
            action={
              <Button variant="tonal" onClick={() => setFilter(EMPTY_FILTER)}>
                Show all lists
              </Button>
            }
          />
        )}
      </section>
      <SubmissionGuide />
      {previewedList && (
        <Dialog
          title={previewedList.title}
          actions={<ListActions list={previewedList} />}
          onClose={() => setPreviewedList(null)}
        >
          <ListFacts list={previewedList} />
          <WordTable list={previewedList} />
        </Dialog>
      )}
    </>
  )
}
