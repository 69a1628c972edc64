import type { ReactElement } from 'react'

import { Pill } from '../../components/Pill'
import { formatScore, VERDICT_LABELS } from '../results/labels'
import { FLAG_LABELS } from './labels'
import styles from './OverviewTable.module.css'
import { createOverview } from './rules/overview'
import type { GradedRow, GradedTest } from './rules/types'

function renderGrade(row: GradedRow | undefined): ReactElement {
  if (!row) return <span className="caption">No result</span>
  return (
    <span className="row">
      {row.finalGrade && <strong>{row.finalGrade}</strong>}{' '}
      {row.result && <span className="caption">{formatScore(row.result)}</span>}
      {row.verdict !== 'unchanged' && <Pill tone="error">{VERDICT_LABELS[row.verdict]}</Pill>}
      {row.flags.map((flag) => (
        <Pill key={flag} tone="warning">
          {FLAG_LABELS[flag]}
        </Pill>
      ))}
    </span>
  )
}

export function OverviewTable({ tests }: { tests: readonly GradedTest[] }): ReactElement {
  return (
    <div className={`card ${styles.overview}`} role="region" aria-label="Final grades" tabIndex={0}>
      <table>
        <thead>
          <tr>
            <th>Student</th>
            {tests.map((test) => (
              <th key={test.testCode}>{test.name}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {createOverview(tests).map(({ studentName, rowsByTestCode }) => (
            <tr key={studentName}>
              <th scope="row" dir="auto">
                {studentName}
              </th>
              {tests.map(({ testCode }) => (
                <td key={testCode}>{renderGrade(rowsByTestCode.get(testCode))}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  )
}
