import type { WordListSummary } from '@tallyword/database'
import { router } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import Download from 'lucide-react-native/icons/download'
import Merge from 'lucide-react-native/icons/merge'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Section } from '../../../components/Section'
import { spacing } from '../../../theme'
import { ReceivedTestCards } from '../../class-test/ReceivedTestCards'
import { UnsentResultsBanner } from '../../submission/UnsentResultsBanner'
import { MIN_MERGE_LIST_COUNT } from '../merge/use-merge-selection'
import { ContinueCard } from './ContinueCard'
import { findListToContinue } from './find-list-to-continue'
import { ShortcutCard } from './ShortcutCard'

export function OverviewHeader({ lists }: { lists: WordListSummary[] }): JSX.Element {
  const { t } = useTranslation()
  const listToContinue = findListToContinue(lists)
  return (
    <View style={styles.header}>
      <UnsentResultsBanner />
      <ReceivedTestCards />
      {listToContinue && <ContinueCard list={listToContinue} />}
      <View style={styles.shortcuts}>
        <ShortcutCard
          icon={Download}
          tone="primary"
          label={t('lists.home.import')}
          onPress={() => router.navigate('/import')}
        />
        <ShortcutCard
          icon={Merge}
          tone="success"
          label={t('lists.merge.title')}
          disabledReason={
            lists.length < MIN_MERGE_LIST_COUNT ? t('lists.home.mergeNeedsTwoLists') : undefined
          }
          onPress={() => router.navigate('/merge')}
        />
        <ShortcutCard
          icon={BookOpen}
          tone="warning"
          label={t('lists.examples.title')}
          onPress={() => router.navigate('/examples')}
        />
      </View>
      <Section title={t('lists.home.yourLists')} />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
