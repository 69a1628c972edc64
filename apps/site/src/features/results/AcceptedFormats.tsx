import type { ReactElement } from 'react'

import { getPageUrl, type PageName } from '../../page-paths'
import { MAX_TOTAL_MEGABYTES } from './check-files'

export function AcceptedFormats({ currentPage }: { currentPage: PageName }): ReactElement {
  return (
    <p className="caption">
      Takes .eml, .msg and .mbox files, forwarded results and the app’s result file, up to{' '}
      {MAX_TOTAL_MEGABYTES} MB at a time.{' '}
      <a href={`${getPageUrl(currentPage, 'help')}#saving-results`}>How to save e-mails as files</a>
    </p>
  )
}
