import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { RowGroup } from '../../../components/RowGroup'
import { Section } from '../../../components/Section'
import { useCreatedTests } from '../queries'
import { CreatedTestRow } from './CreatedTestRow'
import { LoadErrorRow } from './LoadErrorRow'

export function CreatedTestsSection(): JSX.Element | null {
  const { t } = useTranslation()
  const { data: summaries = [], isError, refetch } = useCreatedTests()

  if (summaries.length === 0 && !isError) return null
  return (
    <Section title={t('teacher.createdTests.section')}>
      <RowGroup>
        {isError && <LoadErrorRow onRetry={() => void refetch()} />}
        {summaries.map((summary) => (
          <CreatedTestRow key={summary.id} summary={summary} />
        ))}
      </RowGroup>
    </Section>
  )
}
