import type { WordListSummary } from '@tallyword/database'
import { useState, type JSX } from 'react'

import { Spinner } from '../../../components/Spinner'
import { useLastTeacherEmail } from '../queries'
import { ListPicker } from './ListPicker'
import { MultiPartAnswersNotice } from './MultiPartAnswersNotice'
import { NoListsCard } from './NoListsCard'
import { TestForm } from './TestForm'

export function NewTestSection({ lists }: { lists: WordListSummary[] }): JSX.Element {
  const emailQuery = useLastTeacherEmail()
  const testableLists = lists.filter((list) => list.itemCount > 0)
  const [selectedListId, setSelectedListId] = useState(testableLists[0]?.id)
  const list = testableLists.find(({ id }) => id === selectedListId) ?? testableLists[0]

  if (!list) return <NoListsCard />
  if (emailQuery.isPending) return <Spinner />
  return (
    <>
      <ListPicker lists={lists} selectedList={list} onSelect={setSelectedListId} />
      <MultiPartAnswersNotice listId={list.id} />
      <TestForm list={list} initialTeacherEmail={emailQuery.data ?? ''} />
    </>
  )
}
