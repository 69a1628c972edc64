import type { Item } from '@tallyword/core'
import { deleteItem, restoreItem } from '@tallyword/database'
import { useLocalSearchParams } from 'expo-router'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryScreen } from '../../../components/QueryScreen'
import { useToast } from '../../../providers/ToastProvider'
import { useListItem, useWordListMutation } from '../queries'
import { ExistingItemEditor } from './ExistingItemEditor'

export function EditItemScreen(): JSX.Element | null {
  const { t } = useTranslation()
  const { itemId } = useLocalSearchParams<{ itemId: string }>()
  const { showToast } = useToast()
  const itemQuery = useListItem(itemId)
  const deletion = useWordListMutation(deleteItem)
  const restoration = useWordListMutation(restoreItem)

  function deleteWithUndo(item: Item, onDeleted: () => void): void {
    deletion.mutate(item.id, {
      onSuccess: () => {
        onDeleted()
        showToast({
          message: t('lists.itemEditor.deleted'),
          action: { label: t('lists.itemEditor.undo'), onPress: () => restoration.mutate(item) },
        })
      },
    })
  }

  // Otherwise the not-found state would show while the screen slides away.
  if (deletion.isSuccess) return null
  return (
    <QueryScreen query={itemQuery}>
      {({ list, item }) => <ExistingItemEditor list={list} item={item} onDelete={deleteWithUndo} />}
    </QueryScreen>
  )
}
