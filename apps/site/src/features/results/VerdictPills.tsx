import type { TestResult } from '@tallyword/core'
import type { ReactElement } from 'react'

import { Pill } from '../../components/Pill'
import { formatCount } from '../../format-count'
import { VERDICT_LABELS, VERDICT_TONES } from './labels'
import type { CheckedEmail } from './types'

interface VerdictPillsProps {
  verdict: CheckedEmail['verdict']
  result: TestResult | null
}

export function VerdictPills({ verdict, result }: VerdictPillsProps): ReactElement {
  const deviationCount = result?.deviations.length ?? 0
  return (
    <>
      <Pill tone={VERDICT_TONES[verdict]}>{VERDICT_LABELS[verdict]}</Pill>
      {deviationCount > 0 && <Pill tone="warning">{formatCount(deviationCount, 'deviation')}</Pill>}
    </>
  )
}
