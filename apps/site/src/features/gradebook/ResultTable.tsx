import type { ReactElement } from 'react'

import { Pill } from '../../components/Pill'
import { formatScore } from '../results/labels'
import { VerdictPills } from '../results/VerdictPills'
import { FLAG_LABELS } from './labels'
import styles from './ResultTable.module.css'
import type { GradedRow, TeacherFields } from './rules/types'

const percentageFormat = new Intl.NumberFormat('en-GB', {
  style: 'unit',
  unit: 'percent',
  maximumFractionDigits: 1,
})

interface ResultTableProps {
  rows: readonly GradedRow[]
  onOpenRow: (rowId: string) => void
  onEditRow: (rowId: string, fields: Partial<TeacherFields>) => void
}

export function ResultTable({ rows, onOpenRow, onEditRow }: ResultTableProps): ReactElement {
  return (
    <div className="card">
      <table className={styles.table} aria-label="Results">
        <thead>
          <tr>
            <th>Student</th>
            <th>Score</th>
            <th>Check</th>
            <th>Grade</th>
            <th>Override</th>
            <th>Note</th>
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={row.id}>
              <th scope="row" className={styles.student}>
                <button type="button" aria-haspopup="dialog" onClick={() => onOpenRow(row.id)}>
                  <bdi>{row.studentName}</bdi>
                </button>
              </th>
              <td className={styles.score}>
                {row.result && formatScore(row.result)}{' '}
                <span className="caption">
                  {row.percentage === null ? 'No score' : percentageFormat.format(row.percentage)}
                </span>
              </td>
              <td className={styles.check}>
                <span className="row">
                  <VerdictPills verdict={row.verdict} result={row.result} />
                  {row.flags.map((flag) => (
                    <Pill key={flag} tone="warning">
                      {FLAG_LABELS[flag]}
                    </Pill>
                  ))}
                </span>
              </td>
              <td className={styles.grade} data-label="Grade">
                {row.finalGrade !== row.grade && <del>{row.grade}</del>}{' '}
                <strong>{row.finalGrade || '–'}</strong>
              </td>
              <td className={styles.override} data-label="Override">
                <input
                  aria-label={`Override for ${row.studentName}`}
                  spellCheck={false}
                  value={row.override}
                  onChange={(event) => onEditRow(row.id, { override: event.target.value })}
                />
              </td>
              <td className={styles.note} data-label="Note">
                <input
                  aria-label={`Note for ${row.studentName}`}
                  spellCheck={false}
                  value={row.note}
                  onChange={(event) => onEditRow(row.id, { note: event.target.value })}
                />
              </td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  )
}
