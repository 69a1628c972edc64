import type { SendingAccount } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../../components/Button'
import { DiscardChangesDialog } from '../../../components/DiscardChangesDialog'
import { Notice } from '../../../components/Notice'
import { ScrollScreen } from '../../../components/ScrollScreen'
import { useUnsavedChangesGuard } from '../../../hooks/use-unsaved-changes-guard'
import { useSaveSendingAccount } from '../queries'
import { AccountFields } from './AccountFields'
import { AccountHeader } from './AccountHeader'
import { useAccountForm } from './use-account-form'

interface AccountFormProps {
  savedAccount: SendingAccount | null
  onSaved: () => void
}

export function AccountForm({ savedAccount, onSaved }: AccountFormProps): JSX.Element {
  const { t } = useTranslation()
  const form = useAccountForm(savedAccount)
  const guard = useUnsavedChangesGuard(form.formState.isDirty)
  const { mutate: saveAccount, isPending } = useSaveSendingAccount()

  function submitForm(): void {
    void form.handleSubmit((credentials) => saveAccount(credentials, { onSuccess: onSaved }))()
  }

  return (
    <ScrollScreen
      header={<AccountHeader />}
      footer={<Button label={t('common.save')} isLoading={isPending} onPress={submitForm} />}
    >
      <Notice
        tone="primary"
        title={t('submission.account.intro.title')}
        message={t('submission.account.intro.message')}
      />
      <AccountFields form={form} savedAccount={savedAccount} onSubmit={submitForm} />
      <DiscardChangesDialog guard={guard} />
    </ScrollScreen>
  )
}
