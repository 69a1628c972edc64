import { type ReactElement, StrictMode } from 'react'
import { flushSync } from 'react-dom'
import { createRoot } from 'react-dom/client'

import { SiteLayout } from './components/SiteLayout'
import type { PageName } from './page-paths'
import './styles/index.css'
import { createTokenStylesheet } from './styles/token-stylesheet'

export function renderPage(pageName: PageName, page: ReactElement): void {
  const container = document.getElementById('root')
  if (!container) throw new Error(`The HTML entry has no #root element (pageName: ${pageName})`)
  document.adoptedStyleSheets = [createTokenStylesheet()]
  // The browser scrolls to a URL fragment only if its target exists before the load event.
  flushSync(() =>
    createRoot(container).render(
      <StrictMode>
        <SiteLayout currentPage={pageName}>{page}</SiteLayout>
      </StrictMode>,
    ),
  )
}
