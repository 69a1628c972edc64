import type { ReactElement } from 'react'

import { ResultDetails } from '../results/ResultDetails'
import type { CheckedEmail } from '../results/types'
import { DifferenceTable } from './DifferenceTable'
import { VerdictBanner } from './VerdictBanner'

export function EmailReport({ email }: { email: CheckedEmail }): ReactElement {
  if (email.verdict === 'unreadable' || !email.result) return <VerdictBanner email={email} />
  return (
    <>
      <VerdictBanner email={email} />
      {email.differences.length > 0 && <DifferenceTable differences={email.differences} />}
      <ResultDetails result={email.result} />
    </>
  )
}
