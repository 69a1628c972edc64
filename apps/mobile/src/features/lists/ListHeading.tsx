import type { WordListDetails } from '@tallyword/core'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { LanguagePairPill } from '../../components/LanguagePairPill'
import { Text } from '../../components/Text'
import { spacing } from '../../theme'

interface ListHeadingProps {
  list: WordListDetails
  itemCount: number
  /** A badge or button at the end of the row. */
  children: ReactNode
}

/** The title, languages and size of a list on a card. */
export function ListHeading({ list, itemCount, children }: ListHeadingProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      <View style={styles.textColumn}>
        <Text variant="cardTitle" style={styles.title}>
          {list.title}
        </Text>
        <View style={styles.row}>
          <LanguagePairPill languagePair={list} />
          <Text variant="caption">{t('common.wordCount', { count: itemCount })}</Text>
        </View>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  textColumn: { flexGrow: 1, flexBasis: '45%', gap: 6 },
  title: { textAlign: 'left' },
})
