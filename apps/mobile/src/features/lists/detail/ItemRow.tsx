import type { Item } from '@tallyword/core'
import { router } from 'expo-router'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ActionRow } from '../../../components/ActionRow'
import { OwedPill } from '../../../components/OwedPill'
import { Text } from '../../../components/Text'
import { spacing } from '../../../theme'

export function ItemRow({ item }: { item: Item }): JSX.Element {
  const { t } = useTranslation()
  const missText =
    item.totalMissCount > 0 && t('lists.detail.missCount', { count: item.totalMissCount })
  const owedText = item.owedCount > 0 && t('common.owedCount', { count: item.owedCount })
  return (
    <ActionRow
      title={item.prompt}
      description={item.answer}
      accessibilityLabel={[item.prompt, item.answer, missText, owedText].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/lists/${item.listId}/items/${item.id}`)}
      trailing={
        <View style={styles.counts}>
          {missText && <Text variant="caption">{missText}</Text>}
          {owedText && <OwedPill owedCount={item.owedCount} />}
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  counts: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
})
