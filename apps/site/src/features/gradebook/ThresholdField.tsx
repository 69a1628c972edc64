import { type ReactElement, useId, useState } from 'react'

import { formatCount } from '../../format-count'
import type { ThresholdError } from './rules/grade-scale'
import styles from './ThresholdField.module.css'

const ERROR_MESSAGES: Record<ThresholdError, string> = {
  outOfRange: 'Enter a number from 0 to 100.',
  aboveBetterGrade: 'This cannot be higher than the grade above.',
}

interface ThresholdFieldProps {
  grade: string
  minPercentage: number
  isWorstGrade: boolean
  resultCount: number
  error?: ThresholdError | null
  /** Receives NaN while the field holds no number. */
  onChange: (minPercentage: number) => void
}

export function ThresholdField({
  grade,
  minPercentage,
  isWorstGrade,
  resultCount,
  error,
  onChange,
}: ThresholdFieldProps): ReactElement {
  const [text, setText] = useState(String(minPercentage))
  const errorId = useId()
  return (
    <li className={styles.field}>
      <strong className={styles.grade}>{grade}</strong>
      from
      <input
        type="number"
        min={0}
        max={100}
        step="any"
        aria-label={`Lowest percentage for ${grade}`}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        disabled={isWorstGrade}
        value={text}
        onChange={({ target }) => {
          setText(target.value)
          onChange(target.valueAsNumber)
        }}
      />
      %<span className="caption">{formatCount(resultCount, 'result')}</span>
      {error && (
        <p id={errorId} className="error-text" role="alert">
          {ERROR_MESSAGES[error]}
        </p>
      )}
    </li>
  )
}
