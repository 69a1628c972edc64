import type { ClassTest } from '@tallyword/core'
import Timer from 'lucide-react-native/icons/timer'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Pill } from '../../components/Pill'
import { spacing } from '../../theme'

interface ClassTestPillsProps {
  classTest: ClassTest
  /** A further pill, after the word count and the time limit. */
  children: ReactNode
}

export function ClassTestPills({ classTest, children }: ClassTestPillsProps): JSX.Element {
  const { t } = useTranslation()
  const { items, timeLimitMin } = classTest

  return (
    <View style={styles.pills}>
      <Pill tone="primary" label={t('common.wordCount', { count: items.length })} />
      {timeLimitMin !== null && (
        <Pill
          tone="primary"
          icon={Timer}
          label={t('classTest.timeLimit', { count: timeLimitMin })}
          accessibilityLabel={t('classTest.timeLimitLabel', { count: timeLimitMin })}
        />
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
