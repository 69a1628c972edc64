import type { ReactElement, ReactNode } from 'react'

import iconUrl from '../assets/icon.svg'
import { getPageUrl, type PageName } from '../page-paths'
import styles from './SiteLayout.module.css'

const NAVIGATION_LINKS: { page: PageName; label: string }[] = [
  { page: 'wordLists', label: 'Word lists' },
  { page: 'check', label: 'Check a result' },
  { page: 'gradebook', label: 'Gradebook' },
  { page: 'help', label: 'Help' },
]

interface SiteLayoutProps {
  currentPage: PageName
  children: ReactNode
}

export function SiteLayout({ currentPage, children }: SiteLayoutProps): ReactElement {
  return (
    <div className={styles.layout}>
      <header className={styles.header}>
        <a className={styles.brand} href={getPageUrl(currentPage, 'wordLists')}>
          <img src={iconUrl} alt="" width={36} height={36} />
          Tallyword
        </a>
        <nav className={styles.navigation} aria-label="Site">
          {NAVIGATION_LINKS.map(({ page, label }) => (
            <a
              key={page}
              href={getPageUrl(currentPage, page)}
              aria-current={page === currentPage ? 'page' : undefined}
            >
              {label}
            </a>
          ))}
        </nav>
      </header>
      <main className={`stack ${styles.main}`}>{children}</main>
      <footer className={`caption ${styles.footer}`}>
        No accounts, no cookies, no tracking.{' '}
        <a href={`${getPageUrl(currentPage, 'help')}#privacy`}>Privacy</a>
      </footer>
    </div>
  )
}
