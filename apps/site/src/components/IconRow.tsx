import type { LucideIcon } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'

import styles from './IconRow.module.css'
import { IconTile } from './IconTile'
import type { Tone } from './tone'

interface IconRowProps {
  icon: LucideIcon
  tone?: Tone
  children: ReactNode
}

export function IconRow({ icon, tone, children }: IconRowProps): ReactElement {
  return (
    <div className={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <div>{children}</div>
    </div>
  )
}
