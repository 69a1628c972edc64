import type { ReactElement } from 'react'

import styles from './ProgressBar.module.css'

interface ProgressBarProps {
  role: 'progressbar' | 'meter'
  label: string
  /** From 0 to 1. */
  fraction: number
}

export function ProgressBar({ role, label, fraction }: ProgressBarProps): ReactElement {
  const percentage = Math.round(fraction * 100)
  return (
    <div className={styles.track} role={role} aria-label={label} aria-valuenow={percentage}>
      <div className={styles.fill} style={{ width: `${percentage}%` }} />
    </div>
  )
}
