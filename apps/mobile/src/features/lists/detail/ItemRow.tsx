import type { Item } from '@tallyword/core'
import { router } from 'expo-router'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ActionRow } from '../../../components/ActionRow'
import { OwedPill } from '../../../components/OwedPill'
import { Text } from '../../../components/Text'
import { spacing, useLayout } from '../../../theme'

const MAX_SHORT_TEXT_LENGTH = 20

export function ItemRow({ item }: { item: Item }): JSX.Element {
  const { t } = useTranslation()
  const { isNarrow } = useLayout()
  const hasLongText = Math.max(item.prompt.length, item.answer.length) > MAX_SHORT_TEXT_LENGTH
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
        <View style={isNarrow || hasLongText ? styles.countColumn : styles.countRow}>
          {missText && <Text variant="caption">{missText}</Text>}
          {owedText && <OwedPill owedCount={item.owedCount} />}
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  countColumn: { alignItems: 'flex-end', gap: 2 },
})
