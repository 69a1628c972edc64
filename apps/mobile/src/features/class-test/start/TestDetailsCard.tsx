import type { ClassTest } from '@tallyword/core'
import Timer from 'lucide-react-native/icons/timer'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Card } from '../../../components/Card'
import { LanguagePairPill } from '../../../components/LanguagePairPill'
import { Pill } from '../../../components/Pill'
import { Text } from '../../../components/Text'
import { spacing } from '../../../theme'

const MAX_LARGE_NAME_LENGTH = 30

export function TestDetailsCard({ classTest }: { classTest: ClassTest }): JSX.Element {
  const { t } = useTranslation()
  const { name, items, timeLimitMin, teacherEmail } = classTest
  return (
    <Card>
      <Text role="heading" variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}>
        {name}
      </Text>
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
        <LanguagePairPill languagePair={classTest} />
      </View>
      <Text variant="caption">{t('classTest.start.recipient', { teacherEmail })}</Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
