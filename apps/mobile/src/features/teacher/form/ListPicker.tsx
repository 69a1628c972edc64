import type { WordListSummary } from '@tallyword/database'
import Layers from 'lucide-react-native/icons/layers'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../../../components/ActionRow'
import { ChoiceRow } from '../../../components/ChoiceRow'
import { RowGroup } from '../../../components/RowGroup'
import { Sheet } from '../../../components/Sheet'
import { formatListDescription } from '../../../i18n/format'

interface ListPickerProps {
  lists: WordListSummary[]
  selectedList: WordListSummary
  onSelect: (listId: string) => void
}

function getRowText(list: WordListSummary): { title: string; description: string } {
  return { title: list.title, description: formatListDescription(list, list.itemCount) }
}

export function ListPicker({ lists, selectedList, onSelect }: ListPickerProps): JSX.Element {
  const { t } = useTranslation()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const selectedRowText = getRowText(selectedList)
  return (
    <>
      <RowGroup>
        <ActionRow
          {...selectedRowText}
          icon={Layers}
          accessibilityLabel={t('teacher.form.listLabel', selectedRowText)}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <Sheet
        isVisible={isSheetVisible}
        title={t('teacher.form.chooseList')}
        onDismiss={() => setIsSheetVisible(false)}
      >
        {lists.map((list) => (
          <ChoiceRow
            key={list.id}
            {...getRowText(list)}
            role="radio"
            isChecked={list.id === selectedList.id}
            isDisabled={list.itemCount === 0}
            onPress={() => {
              setIsSheetVisible(false)
              onSelect(list.id)
            }}
          />
        ))}
      </Sheet>
    </>
  )
}
