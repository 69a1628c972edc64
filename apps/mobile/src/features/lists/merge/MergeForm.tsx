import { FlashList } from '@shopify/flash-list'
import { mergeWordLists, type WordListSummary } from '@tallyword/database'
import { router } from 'expo-router'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button } from '../../../components/Button'
import { CardSegment } from '../../../components/CardSegment'
import { ChoiceRow } from '../../../components/ChoiceRow'
import { Screen } from '../../../components/Screen'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { Text } from '../../../components/Text'
import { formatListDescription } from '../../../i18n/format'
import { spacing, useLayout } from '../../../theme'
import { useWordListMutation } from '../queries'
import { MergeStatusNotice } from './MergeStatusNotice'
import { useMergeSelection } from './use-merge-selection'

export function MergeForm({ lists }: { lists: WordListSummary[] }): JSX.Element {
  const { t } = useTranslation()
  const { columnPadding } = useLayout()
  const { selectedListIds, toggleList, status } = useMergeSelection(lists)
  const merge = useWordListMutation(mergeWordLists)

  function mergeSelectedLists(): void {
    merge.mutate(
      { listIds: selectedListIds, title: t('lists.merge.listTitle') },
      { onSuccess: (listId) => router.replace(`/lists/${listId}`) },
    )
  }

  return (
    <Screen
      header={<ScreenHeader title={t('lists.merge.title')} />}
      footer={
        <>
          <MergeStatusNotice status={status} />
          <Button
            label={t('lists.merge.confirm')}
            isDisabled={status.kind !== 'ready'}
            isLoading={merge.isPending || merge.isSuccess}
            onPress={mergeSelectedLists}
          />
        </>
      }
    >
      <FlashList
        data={lists}
        keyExtractor={(list) => list.id}
        renderItem={({ item: list, index }) => (
          <CardSegment index={index} segmentCount={lists.length}>
            <ChoiceRow
              role="checkbox"
              title={list.title}
              description={formatListDescription(list, list.itemCount)}
              isChecked={selectedListIds.includes(list.id)}
              onPress={() => toggleList(list.id)}
            />
          </CardSegment>
        )}
        ListHeaderComponent={<Text color="onSurfaceVariant">{t('lists.merge.introduction')}</Text>}
        ListHeaderComponentStyle={styles.introduction}
        contentContainerStyle={{ paddingHorizontal: columnPadding, paddingBottom: spacing.sm }}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { paddingTop: spacing.xs, paddingBottom: spacing.md },
})
