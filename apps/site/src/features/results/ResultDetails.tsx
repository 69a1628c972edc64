import { formatResultDateTime, formatResultDuration, type TestResult } from '@tallyword/core'
import type { ReactElement } from 'react'

import { AnswerTable } from './AnswerTable'
import { DeviationList } from './DeviationList'
import { formatScore } from './labels'
import styles from './ResultDetails.module.css'

export function ResultDetails({ result }: { result: TestResult }): ReactElement {
  const facts = {
    Student: result.studentName,
    Score: formatScore(result),
    Test: `${result.testName} (${result.testCode})`,
    Started: formatResultDateTime(result.startedAt, result.utcOffsetMin),
    Duration: formatResultDuration(result.durationMs),
    'Attempt on that device': result.attemptNumber,
  }
  return (
    <>
      <section className="stack-tight">
        <h3 className="label">What the app recorded</h3>
        <dl className={`card ${styles.facts}`}>
          {Object.entries(facts).map(([name, value]) => (
            <div key={name}>
              <dt className="caption">{name}</dt>
              <dd>
                <strong dir="auto">{value}</strong>
              </dd>
            </div>
          ))}
        </dl>
      </section>
      <section className="stack-tight">
        <h3 className="label">Deviations</h3>
        <DeviationList result={result} />
      </section>
      <section className="stack-tight">
        <h3 className="label">Answers</h3>
        <AnswerTable answers={result.answers} />
      </section>
    </>
  )
}
