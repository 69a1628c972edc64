import type { ClassTest } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '../../../components/Card'
import { LanguagePairPill } from '../../../components/LanguagePairPill'
import { Text } from '../../../components/Text'
import { ClassTestPills } from '../ClassTestPills'

const MAX_LARGE_NAME_LENGTH = 30

export function TestDetailsCard({ classTest }: { classTest: ClassTest }): JSX.Element {
  const { t } = useTranslation()
  const { name, teacherEmail } = classTest
  return (
    <Card>
      <Text role="heading" variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}>
        {name}
      </Text>
      <ClassTestPills classTest={classTest}>
        <LanguagePairPill languagePair={classTest} />
      </ClassTestPills>
      <Text variant="caption">{t('classTest.start.recipient', { teacherEmail })}</Text>
    </Card>
  )
}
