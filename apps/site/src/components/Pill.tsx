import type { ReactElement, ReactNode } from 'react'

import styles from './Pill.module.css'
import type { Tone } from './tone'

interface PillProps {
  tone?: Tone
  children: ReactNode
}

export function Pill({ tone = 'neutral', children }: PillProps): ReactElement {
  return (
    <span className={styles.pill} data-tone={tone}>
      {children}
    </span>
  )
}
