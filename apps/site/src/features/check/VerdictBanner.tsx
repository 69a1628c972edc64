import { ShieldAlert, ShieldCheck, ShieldQuestionMark } from 'lucide-react'
import type { ReactElement } from 'react'

import { Banner } from '../../components/Banner'
import { formatCount } from '../../format-count'
import { formatScore, UNREADABLE_MESSAGES } from '../results/labels'
import type { CheckedEmail, ReadableEmail } from '../results/types'

function describeVerdict({ verdict, result, differences }: ReadableEmail): string {
  if (!result) {
    return 'Its encoded part was edited, so the real score is unknown. Ask for the result to be sent again from the app.'
  }
  const score = formatScore(result)
  if (verdict === 'unchanged') return `The score is ${score}. Every line matches what the app sent.`
  if (verdict === 'foreignBlock') {
    return `It names another student or test. The score of ${score} belongs to ${result.studentName}, in “${result.testName}”.`
  }
  return `The real score is ${score}. The e-mail differs from what the app sent in ${formatCount(differences.length, 'line')}.`
}

export function VerdictBanner({ email }: { email: CheckedEmail }): ReactElement {
  switch (email.verdict) {
    case 'unreadable':
      return (
        <Banner tone="warning" icon={ShieldQuestionMark} title="This e-mail is unreadable">
          {UNREADABLE_MESSAGES[email.reason]}
        </Banner>
      )
    case 'unchanged':
      return (
        <Banner tone="success" icon={ShieldCheck} title="This e-mail is unchanged">
          {describeVerdict(email)}
        </Banner>
      )
    default:
      return (
        <Banner tone="error" icon={ShieldAlert} title="This e-mail was changed">
          {describeVerdict(email)}
        </Banner>
      )
  }
}
