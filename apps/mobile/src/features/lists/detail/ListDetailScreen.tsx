import { deleteWordList } from '@tallyword/database'
import { useLocalSearchParams } from 'expo-router'
import type { JSX } from 'react'

import { QueryScreen } from '../../../components/QueryScreen'
import { goBack } from '../../../navigation/go-back'
import { useListWithItems, useWordListMutation } from '../queries'
import { ListDetail } from './ListDetail'

export function ListDetailScreen(): JSX.Element | null {
  const { listId, searchText } = useLocalSearchParams<{ listId: string; searchText?: string }>()
  const listQuery = useListWithItems(listId)
  const deletion = useWordListMutation(deleteWordList)

  // Otherwise the not-found state would show while the screen slides away.
  if (deletion.isSuccess) return null
  return (
    <QueryScreen query={listQuery}>
      {(listWithItems) => (
        <ListDetail
          {...listWithItems}
          initialSearchText={searchText ?? null}
          onDelete={() => deletion.mutate(listId, { onSuccess: goBack })}
        />
      )}
    </QueryScreen>
  )
}
