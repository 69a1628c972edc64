import { useState, type JSX } from 'react'

import { ScrollScreen } from '../../../components/ScrollScreen'
import { Spinner } from '../../../components/Spinner'
import { useSendingAccount } from '../queries'
import { AccountForm } from './AccountForm'
import { AccountHeader } from './AccountHeader'
import { AccountOverview } from './AccountOverview'

export function SendingAccountScreen(): JSX.Element {
  // An unreadable account opens the empty form, because saving a new one is the only repair.
  const { data: account = null, isFetched } = useSendingAccount()
  const [isEditing, setIsEditing] = useState(false)

  if (!isFetched) {
    return (
      <ScrollScreen header={<AccountHeader />}>
        <Spinner />
      </ScrollScreen>
    )
  }
  if (account === null || isEditing) {
    return <AccountForm savedAccount={account} onSaved={() => setIsEditing(false)} />
  }
  return <AccountOverview account={account} onEdit={() => setIsEditing(true)} />
}
