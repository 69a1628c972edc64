import { ShieldAlert, ShieldCheck, ShieldQuestionMark } from 'lucide-react'
import { type ReactElement, useState } from 'react'

import { InfoCards } from '../../components/InfoCards'
import { PageHeading } from '../../components/PageHeading'
import { AcceptedFormats } from '../results/AcceptedFormats'
import { checkFiles, type ProgressListener } from '../results/check-files'
import { DropZone } from '../results/DropZone'
import type { CheckedEmail } from '../results/types'
import { EmailList } from './EmailList'
import { EmailReport } from './EmailReport'

const VERDICT_CARDS = [
  {
    icon: ShieldCheck,
    tone: 'success',
    title: 'Unchanged',
    text: 'The e-mail says exactly what the app sent. Forwarding does not count as a change.',
  },
  {
    icon: ShieldAlert,
    tone: 'error',
    title: 'Changed',
    text: 'You see each edited line beside the original, and the real score.',
  },
  {
    icon: ShieldQuestionMark,
    tone: 'warning',
    title: 'Unreadable',
    text: 'The e-mail is cut off or is not a result. You see why, and what to do.',
  },
] as const

export function CheckPage(): ReactElement {
  const [emails, setEmails] = useState<CheckedEmail[]>([])

  async function readFiles(files: File[], onProgress: ProgressListener): Promise<void> {
    // An earlier verdict must not be mistaken for that of these files.
    setEmails([])
    setEmails(await checkFiles(files, onProgress))
  }

  return (
    <>
      <PageHeading
        title="Check a result"
        description="See whether a result e-mail was changed after the test."
      />
      <DropZone title="Drop result e-mails here" readFiles={readFiles} />
      {emails.length === 0 && (
        <>
          <AcceptedFormats currentPage="check" />
          <InfoCards title="Each e-mail gets one verdict" cards={VERDICT_CARDS} />
        </>
      )}
      {emails.length > 1 ? (
        <EmailList emails={emails} />
      ) : (
        emails[0] && <EmailReport email={emails[0]} />
      )}
    </>
  )
}
