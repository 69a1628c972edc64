import { ShieldAlert, ShieldCheck } from 'lucide-react'
import type { ReactElement } from 'react'

import { Banner } from '../../components/Banner'
import { formatCount } from '../../format-count'
import type { CheckedEmail } from '../results/types'
import { EmailListItem } from './EmailListItem'

export function EmailList({ emails }: { emails: readonly CheckedEmail[] }): ReactElement {
  const unchanged = emails.filter(({ verdict }) => verdict === 'unchanged')
  const unreadable = emails.filter(({ verdict }) => verdict === 'unreadable')
  const changed = emails.filter(
    ({ verdict }) => verdict !== 'unchanged' && verdict !== 'unreadable',
  )
  const emailCountText = formatCount(emails.length, 'e-mail')

  return (
    <>
      {unchanged.length === emails.length ? (
        <Banner tone="success" icon={ShieldCheck} title={`All ${emailCountText} are unchanged`}>
          Every line matches what the app sent.
        </Banner>
      ) : (
        <Banner
          tone={changed.length > 0 ? 'error' : 'warning'}
          icon={ShieldAlert}
          title={`Look at ${changed.length + unreadable.length} of ${emailCountText}`}
        >
          {changed.length} changed, {unreadable.length} unreadable, {unchanged.length} unchanged.
        </Banner>
      )}
      <ul className="unstyled-list stack-tight">
        {[...changed, ...unreadable, ...unchanged].map((email, index) => (
          <EmailListItem key={index} email={email} />
        ))}
      </ul>
    </>
  )
}
