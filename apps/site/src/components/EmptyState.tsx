import type { LucideIcon } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'

import styles from './EmptyState.module.css'
import { IconTile } from './IconTile'
import type { Tone } from './tone'

interface EmptyStateProps {
  icon: LucideIcon
  tone?: Tone
  heading: ReactElement
  message: string
  action: ReactNode
}

export function EmptyState({
  icon,
  tone,
  heading,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <div className={styles.emptyState}>
      <IconTile icon={icon} tone={tone} isLarge />
      <div className="stack-tight">
        {heading}
        <p className="muted">{message}</p>
      </div>
      {action}
    </div>
  )
}
