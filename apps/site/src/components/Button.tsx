import type { LucideIcon } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'

import styles from './Button.module.css'
import type { Tone } from './tone'

interface ButtonProps {
  variant?: 'filled' | 'tonal' | 'text'
  tone?: Tone
  icon?: LucideIcon
  /** Renders a link in place of a button. */
  href?: string
  disabled?: boolean
  onClick?: () => void
  children: ReactNode
}

export function Button({
  variant = 'filled',
  tone = 'primary',
  icon: Icon,
  href,
  disabled,
  onClick,
  children,
}: ButtonProps): ReactElement {
  const sharedProps = {
    className: `${styles.button} ${styles[variant]}`,
    'data-tone': tone,
    onClick,
    children: (
      <>
        {Icon && <Icon size={20} />}
        {children}
      </>
    ),
  }
  if (href) return <a href={href} {...sharedProps} />
  return <button type="button" disabled={disabled} {...sharedProps} />
}
