import type { LucideIcon } from 'lucide-react'
import type { ReactElement } from 'react'

import styles from './IconTile.module.css'
import type { Tone } from './tone'

interface IconTileProps {
  icon: LucideIcon
  tone?: Tone
  isLarge?: boolean
}

export function IconTile({ icon: Icon, tone = 'primary', isLarge }: IconTileProps): ReactElement {
  return (
    <span className={isLarge ? styles.largeTile : styles.tile} data-tone={tone}>
      <Icon size="50%" />
    </span>
  )
}
