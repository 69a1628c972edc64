import type { ClassTest } from '@tallyword/core'
import Timer from 'lucide-react-native/icons/timer'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Pill } from '../../../components/Pill'
import { Text } from '../../../components/Text'
import { spacing } from '../../../theme'

export function TestDetails({ classTest }: { classTest: ClassTest }): JSX.Element {
  const { t } = useTranslation()
  const { items, teacherEmail, testCode, timeLimitMin } = classTest
  return (
    <View style={styles.details}>
      <View style={styles.pills}>
        <Pill label={testCode} />
        <Pill tone="primary" label={t('common.wordCount', { count: items.length })} />
        {timeLimitMin !== null && (
          <Pill
            tone="primary"
            icon={Timer}
            label={t('teacher.createdTests.timeLimit', { count: timeLimitMin })}
          />
        )}
      </View>
      <Text variant="caption">{t('teacher.createdTests.recipient', { teacherEmail })}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
