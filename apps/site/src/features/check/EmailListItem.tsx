import { ChevronDown } from 'lucide-react'
import { type ReactElement, useState } from 'react'

import { formatScore, UNREADABLE_MESSAGES } from '../results/labels'
import { getOwnResult } from '../results/own-result'
import type { CheckedEmail } from '../results/types'
import { VerdictPills } from '../results/VerdictPills'
import styles from './EmailListItem.module.css'
import { EmailReport } from './EmailReport'

function summarizeEmail(email: CheckedEmail): { title: string; details: string[] } {
  const { subject, fileName } = email
  if (email.verdict === 'unreadable') {
    const message = UNREADABLE_MESSAGES[email.reason]
    return subject
      ? { title: subject, details: [fileName, message] }
      : { title: fileName, details: [message] }
  }
  const result = getOwnResult(email)
  return {
    title: email.studentName,
    details: result ? [formatScore(result), result.testName, fileName] : [fileName],
  }
}

export function EmailListItem({ email }: { email: CheckedEmail }): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const { title, details } = summarizeEmail(email)
  return (
    <li className={`card ${styles.item}`}>
      <details onToggle={(event) => setIsOpen(event.currentTarget.open)}>
        <summary>
          <span className="row space-between">
            <span className={styles.text}>
              <strong>
                <bdi>{title}</bdi>
              </strong>
              <span className="caption">{details.join(' · ')}</span>
            </span>
            <span className="row">
              <VerdictPills verdict={email.verdict} result={getOwnResult(email)} />
            </span>
          </span>
          <ChevronDown size={20} />
        </summary>
        {isOpen && (
          <div className={`stack ${styles.report}`}>
            <EmailReport email={email} />
          </div>
        )}
      </details>
    </li>
  )
}
