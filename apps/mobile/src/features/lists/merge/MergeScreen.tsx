import type { JSX } from 'react'

import { QueryScreen } from '../../../components/QueryScreen'
import { useWordListSummaries } from '../queries'
import { MergeForm } from './MergeForm'

export function MergeScreen(): JSX.Element {
  const listsQuery = useWordListSummaries()
  return <QueryScreen query={listsQuery}>{(lists) => <MergeForm lists={lists} />}</QueryScreen>
}
