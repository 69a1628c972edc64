import { useLocalSearchParams } from 'expo-router'
import type { JSX } from 'react'

import { QueryScreen } from '../../../components/QueryScreen'
import { useWordListSummary } from '../queries'
import { NewItemEditor } from './NewItemEditor'

export function NewItemScreen(): JSX.Element {
  const { listId } = useLocalSearchParams<{ listId: string }>()
  const listQuery = useWordListSummary(listId)
  return <QueryScreen query={listQuery}>{(list) => <NewItemEditor list={list} />}</QueryScreen>
}
