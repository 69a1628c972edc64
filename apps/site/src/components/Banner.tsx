import type { LucideIcon } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'

import styles from './Banner.module.css'
import type { Tone } from './tone'

interface BannerProps {
  tone: Tone
  icon: LucideIcon
  title: string
  children: ReactNode
}

export function Banner({ tone, icon: Icon, title, children }: BannerProps): ReactElement {
  return (
    <div className={styles.banner} data-tone={tone} role="alert">
      <Icon className={styles.icon} />
      <h2>{title}</h2>
      <div className={styles.message}>{children}</div>
    </div>
  )
}
