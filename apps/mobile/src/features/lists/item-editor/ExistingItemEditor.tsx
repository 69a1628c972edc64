import { getItemLanguagePair, type Item, type LanguagePair, type WordPair } from '@tallyword/core'
import { updateItem } from '@tallyword/database'
import Trash from 'lucide-react-native/icons/trash'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../../components/Button'
import { DiscardChangesDialog } from '../../../components/DiscardChangesDialog'
import { IconButton } from '../../../components/IconButton'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { ScrollScreen } from '../../../components/ScrollScreen'
import { useWordListMutation } from '../queries'
import { ItemFields } from './ItemFields'
import { useItemForm } from './use-item-form'

interface ExistingItemEditorProps {
  list: LanguagePair
  item: Item
  onDelete: (item: Item, onDeleted: () => void) => void
}

export function ExistingItemEditor({ list, item, onDelete }: ExistingItemEditorProps): JSX.Element {
  const { t } = useTranslation()
  const update = useWordListMutation((database, pair: WordPair, now) =>
    updateItem(database, item.id, pair, now),
  )
  const { form, guard, saveAndClose, closeEditor } = useItemForm(item, update)
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          navigationIcon="close"
          title={t('lists.itemEditor.editTitle')}
          action={
            <IconButton
              icon={Trash}
              label={t('lists.itemEditor.delete')}
              onPress={() => onDelete(item, closeEditor)}
            />
          }
        />
      }
      footer={<Button label={t('common.save')} onPress={saveAndClose} />}
    >
      <ItemFields
        form={form}
        languagePair={getItemLanguagePair(item, list)}
        onSubmit={saveAndClose}
      />
      <DiscardChangesDialog guard={guard} />
    </ScrollScreen>
  )
}
