import { Unlink } from 'lucide-react'
import type { ReactElement } from 'react'

import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { getPageUrl } from '../../page-paths'
import type { LinkErrorCode } from './read-shared-link'

const ERROR_TEXTS: Record<LinkErrorCode, { title: string; message: string }> = {
  incompleteLink: {
    title: 'This link is cut off',
    message:
      'Some apps shorten long links. Copy the whole link into your browser, or ask the sender to share the file.',
  },
  damagedClassTest: {
    title: 'This test file is damaged or altered',
    message: 'Ask your teacher to send the test again.',
  },
  unsupportedVersion: {
    title: 'This link is from a newer Tallyword',
    message: 'Update the app, choose Import, and paste the link there.',
  },
  tooLarge: {
    title: 'This list is too large',
    message: 'Ask the sender to split it into smaller lists.',
  },
}

export function LinkError({ code }: { code: LinkErrorCode }): ReactElement {
  const { title, message } = ERROR_TEXTS[code]
  return (
    <EmptyState
      icon={Unlink}
      tone="warning"
      heading={<h1>{title}</h1>}
      message={message}
      action={
        <Button variant="tonal" href={getPageUrl('open', 'wordLists')}>
          Browse word lists
        </Button>
      }
    />
  )
}
