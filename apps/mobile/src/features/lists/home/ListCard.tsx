import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Card } from '../../../components/Card'
import { formatListDescription } from '../../../i18n/format'
import { ListHeading } from '../ListHeading'
import { MatchPreview } from './MatchPreview'
import { MistakeBadge } from './MistakeBadge'
import type { ListEntry } from './use-list-search'

export function ListCard({
  list,
  match,
  onPress,
}: ListEntry & { onPress: () => void }): JSX.Element {
  const { t } = useTranslation()
  const mistakeText =
    list.mistakeCount > 0
      ? t('lists.home.mistakeCount', { count: list.mistakeCount })
      : t('lists.home.noMistakes')
  return (
    <Card
      accessibilityLabel={`${list.title}, ${formatListDescription(list, list.itemCount)}, ${mistakeText}`}
      onPress={onPress}
      style={styles.card}
    >
      <ListHeading list={list} itemCount={list.itemCount}>
        {list.itemCount > 0 && <MistakeBadge mistakeCount={list.mistakeCount} />}
      </ListHeading>
      {match && <MatchPreview match={match} />}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } })
