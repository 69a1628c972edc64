import { FlashList } from '@shopify/flash-list'
import type { ListWithItems } from '@tallyword/database'
import { router } from 'expo-router'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { CardSegment } from '../../../components/CardSegment'
import { Fab, FAB_CLEARANCE } from '../../../components/Fab'
import { RowContent } from '../../../components/RowContent'
import { RowGroup } from '../../../components/RowGroup'
import { Screen } from '../../../components/Screen'
import { useLayout } from '../../../theme'
import { NoMatchMessage } from '../NoMatchMessage'
import { ItemRow } from './ItemRow'
import { ListDetailHeader } from './ListDetailHeader'
import { ListSummary } from './ListSummary'
import { useItemSearch } from './use-item-search'

interface ListDetailProps extends ListWithItems {
  initialSearchText: string | null
  onDelete: () => void
}

export function ListDetail({
  list,
  items,
  initialSearchText,
  onDelete,
}: ListDetailProps): JSX.Element {
  const { t } = useTranslation()
  const { columnPadding } = useLayout()
  const [searchText, setSearchText] = useState(initialSearchText)
  const visibleItems = useItemSearch(items, searchText)
  const isSearching = searchText !== null

  const noWordsMessage = (
    <RowGroup>
      <RowContent
        icon={PencilLine}
        title={t('lists.detail.emptyTitle')}
        description={t('lists.detail.emptyMessage')}
      />
    </RowGroup>
  )
  return (
    <Screen
      header={<ListDetailHeader searchText={searchText} onChangeSearchText={setSearchText} />}
    >
      <FlashList
        data={visibleItems}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <CardSegment index={index} segmentCount={visibleItems.length}>
            <ItemRow item={item} />
          </CardSegment>
        )}
        ListHeaderComponent={isSearching ? null : <ListSummary list={list} onDelete={onDelete} />}
        ListEmptyComponent={isSearching ? <NoMatchMessage /> : noWordsMessage}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: columnPadding, paddingBottom: FAB_CLEARANCE }}
      />
      {!isSearching && (
        <Fab
          label={t('lists.addWord')}
          onPress={() => router.navigate(`/lists/${list.id}/items/new`)}
        />
      )}
    </Screen>
  )
}
