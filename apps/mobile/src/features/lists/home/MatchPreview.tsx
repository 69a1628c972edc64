import type { WordListMatch } from '@tallyword/database'
import Search from 'lucide-react-native/icons/search'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Text } from '../../../components/Text'
import { useColors } from '../../../theme'

export function MatchPreview({ match }: { match: WordListMatch }): JSX.Element | null {
  const { t } = useTranslation()
  const colors = useColors()
  if (!match.firstMatchingItem) return null
  const { prompt, answer } = match.firstMatchingItem
  return (
    <View style={styles.row}>
      <Search color={colors.primary} size={16} />
      <Text variant="captionStrong" color="primary" numberOfLines={1} style={styles.pair}>
        {t('lists.wordPair', { prompt, answer })}
      </Text>
      {match.matchingItemCount > 1 && (
        <Text variant="caption">
          {t('lists.home.moreMatches', { count: match.matchingItemCount - 1 })}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  pair: { flexShrink: 1 },
})
