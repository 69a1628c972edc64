import type { WordListSummary } from '@tallyword/database'
import { router } from 'expo-router'
import Play from 'lucide-react-native/icons/play'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '../../../components/Button'
import { Card } from '../../../components/Card'
import { IconTile } from '../../../components/IconTile'
import { TallyMarks } from '../../../components/TallyMarks'
import { Text } from '../../../components/Text'
import { spacing, useLayout } from '../../../theme'

export function ContinueCard({ list }: { list: WordListSummary }): JSX.Element {
  const { t } = useTranslation()
  const { isNarrow } = useLayout()
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.textColumn}>
          <Text variant="label" numberOfLines={1}>
            {t('lists.home.continueWith', { title: list.title })}
          </Text>
          <Text variant="title">{t('lists.home.mistakeCount', { count: list.mistakeCount })}</Text>
          <Text variant="caption">{t('lists.home.owedTotal', { count: list.totalOwedCount })}</Text>
        </View>
        {!isNarrow && (
          <IconTile
            icon={(iconProps) => <TallyMarks count={list.mistakeCount} {...iconProps} />}
            tone="warning"
            size={64}
          />
        )}
      </View>
      <Button
        icon={Play}
        label={t('common.practiseMistakes')}
        onPress={() => router.navigate(`/lists/${list.id}/mistakes`)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  textColumn: { flex: 1 },
})
