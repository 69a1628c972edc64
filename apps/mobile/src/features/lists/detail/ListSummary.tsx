import type { WordListSummary } from '@tallyword/database'
import { router } from 'expo-router'
import Play from 'lucide-react-native/icons/play'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '../../../components/Button'
import { Card } from '../../../components/Card'
import { LanguagePairPill } from '../../../components/LanguagePairPill'
import { Section } from '../../../components/Section'
import { TallyMarks } from '../../../components/TallyMarks'
import { Text } from '../../../components/Text'
import { spacing } from '../../../theme'
import { ListToolbar } from './ListToolbar'

const MAX_LARGE_TITLE_LENGTH = 36

interface ListSummaryProps {
  list: WordListSummary
  onDelete: () => void
}

export function ListSummary({ list, onDelete }: ListSummaryProps): JSX.Element {
  const { t } = useTranslation()
  const hasItems = list.itemCount > 0
  const hasMistakes = list.mistakeCount > 0
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant={list.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          style={styles.title}
        >
          {list.title}
        </Text>
        <LanguagePairPill languagePair={list} format="name" />
        <Text variant="caption">{t('common.wordCount', { count: list.itemCount })}</Text>
      </View>
      <Card style={styles.actions}>
        <Button
          icon={Play}
          label={t('lists.detail.practise')}
          isDisabled={!hasItems}
          onPress={() => router.navigate(`/lists/${list.id}/practice`)}
        />
        <Button
          variant="warning"
          icon={
            hasMistakes
              ? (iconProps) => <TallyMarks count={list.mistakeCount} {...iconProps} />
              : undefined
          }
          label={
            hasMistakes
              ? t('common.practiseMistakesWithCount', { count: list.mistakeCount })
              : t('common.practiseMistakes')
          }
          isDisabled={!hasMistakes}
          onPress={() => router.navigate(`/lists/${list.id}/mistakes`)}
        />
        {!hasMistakes && (
          <Text variant="caption" isCentered>
            {t(hasItems ? 'lists.detail.needsMistakes' : 'lists.detail.needsWords')}
          </Text>
        )}
        <ListToolbar list={list} onDelete={onDelete} />
      </Card>
      <Section title={t('lists.detail.words')} />
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 6,
  },
  title: { width: '100%', textAlign: 'left' },
  actions: { paddingBottom: spacing.sm },
})
