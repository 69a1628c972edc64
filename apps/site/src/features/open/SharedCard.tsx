import type { LucideIcon } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'

import { IconTile } from '../../components/IconTile'
import styles from './SharedCard.module.css'

interface SharedCardProps {
  icon: LucideIcon
  label: string
  title: string
  facts: ReactNode
  actions: ReactNode
  children?: ReactNode
}

export function SharedCard({
  icon,
  label,
  title,
  facts,
  actions,
  children,
}: SharedCardProps): ReactElement {
  return (
    <div className={`stack ${styles.column}`}>
      <div className={`card stack ${styles.summary}`}>
        <IconTile icon={icon} isLarge />
        <div>
          <p className="label">{label}</p>
          <h1 dir="auto">{title}</h1>
        </div>
        {facts}
        <div className="row">{actions}</div>
        <p className="caption">
          Nothing opens? Download the file, then choose Import in Tallyword on your phone or tablet.
        </p>
      </div>
      {children}
    </div>
  )
}
