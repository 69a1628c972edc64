import Search from 'lucide-react-native/icons/search'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '../../../components/Button'
import { IconButton } from '../../../components/IconButton'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { SearchField } from '../../../components/SearchField'
import { spacing } from '../../../theme'

interface ListDetailHeaderProps {
  /** Null while the search field is closed. */
  searchText: string | null
  onChangeSearchText: (searchText: string | null) => void
}

export function ListDetailHeader({
  searchText,
  onChangeSearchText,
}: ListDetailHeaderProps): JSX.Element {
  const { t } = useTranslation()
  if (searchText === null) {
    return (
      <ScreenHeader
        action={
          <IconButton
            icon={Search}
            label={t('lists.detail.search')}
            onPress={() => onChangeSearchText('')}
          />
        }
      />
    )
  }
  return (
    <ScreenHeader
      action={
        <Button variant="text" label={t('common.done')} onPress={() => onChangeSearchText(null)} />
      }
    >
      <View style={styles.search}>
        <SearchField
          autoFocus={searchText === ''}
          label={t('lists.detail.search')}
          value={searchText}
          onChangeText={onChangeSearchText}
        />
      </View>
    </ScreenHeader>
  )
}

const styles = StyleSheet.create({ search: { paddingVertical: spacing.sm } })
