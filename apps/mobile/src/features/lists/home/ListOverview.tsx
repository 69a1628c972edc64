import { FlashList } from '@shopify/flash-list'
import type { WordListSummary } from '@tallyword/database'
import { router } from 'expo-router'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Fab, FAB_CLEARANCE } from '../../../components/Fab'
import { Screen } from '../../../components/Screen'
import { SearchField } from '../../../components/SearchField'
import { spacing, useLayout } from '../../../theme'
import { NoMatchMessage } from '../NoMatchMessage'
import { ListCard } from './ListCard'
import { OverviewHeader } from './OverviewHeader'
import { useListSearch, type ListEntry } from './use-list-search'

// Each cell is padded by half the gap between two cards.
const CELL_PADDING = spacing.md / 2

interface ListOverviewProps {
  header: ReactNode
  lists: WordListSummary[]
}

export function ListOverview({ header, lists }: ListOverviewProps): JSX.Element {
  const { t } = useTranslation()
  const { isTablet, columnPadding } = useLayout()
  const { searchText, setSearchText, isFiltered, entries } = useListSearch(lists)
  const columnCount = isTablet ? 2 : 1

  function openList({ list, match }: ListEntry): void {
    router.navigate({
      pathname: `/lists/${list.id}`,
      params: match?.firstMatchingItem ? { searchText } : {},
    })
  }

  return (
    <Screen header={header}>
      <View style={[styles.search, { paddingHorizontal: columnPadding }]}>
        <SearchField
          label={t('lists.home.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        // FlashList keeps its row heights when numColumns changes, so it is remounted.
        key={columnCount}
        data={entries}
        numColumns={columnCount}
        keyExtractor={({ list }) => list.id}
        renderItem={({ item: entry }) => (
          <View style={styles.cell}>
            <ListCard {...entry} onPress={() => openList(entry)} />
          </View>
        )}
        ListHeaderComponent={isFiltered ? null : <OverviewHeader lists={lists} />}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={NoMatchMessage}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: columnPadding - CELL_PADDING,
          paddingBottom: FAB_CLEARANCE,
        }}
      />
      {!isFiltered && (
        <Fab label={t('lists.newList')} onPress={() => router.navigate('/lists/new')} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.xs, paddingBottom: CELL_PADDING },
  header: { padding: CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
})
