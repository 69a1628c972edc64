import type { ClassTest } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Pill } from '../../../components/Pill'
import { Text } from '../../../components/Text'
import { spacing } from '../../../theme'
import { ClassTestPills } from '../../class-test/ClassTestPills'

export function TestDetails({ classTest }: { classTest: ClassTest }): JSX.Element {
  const { t } = useTranslation()
  const { teacherEmail, testCode } = classTest
  return (
    <View style={styles.details}>
      <ClassTestPills classTest={classTest}>
        <Pill label={testCode} />
      </ClassTestPills>
      <Text variant="caption">{t('teacher.createdTests.recipient', { teacherEmail })}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
