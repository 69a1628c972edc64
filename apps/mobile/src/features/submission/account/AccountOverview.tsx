import { zodResolver } from '@hookform/resolvers/zod'
import { emailAddressSchema } from '@tallyword/core'
import type { JSX } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { z } from 'zod'

import { Button } from '../../../components/Button'
import { FormTextField } from '../../../components/FormTextField'
import { ScrollScreen } from '../../../components/ScrollScreen'
import { VERBATIM_INPUT_PROPS } from '../../../components/TextField'
import { useSendTestEmail, type SavedAccount } from '../queries'
import { AccountHeader } from './AccountHeader'
import { AccountRows } from './AccountRows'
import { createErrorMessages } from './error-messages'
import { SendOutcomeNotice } from './SendOutcomeNotice'

const testEmailFormSchema = z.object({ recipient: emailAddressSchema })

interface AccountOverviewProps {
  account: SavedAccount
  onEdit: () => void
}

export function AccountOverview({ account, onEdit }: AccountOverviewProps): JSX.Element {
  const { t } = useTranslation('translation', { keyPrefix: 'submission.account' })
  const testEmail = useSendTestEmail()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(testEmailFormSchema),
    defaultValues: { recipient: account.senderAddress },
  })

  function sendTestEmail(): void {
    Keyboard.dismiss()
    void handleSubmit(({ recipient }) => testEmail.mutate(recipient))()
  }

  return (
    <ScrollScreen
      header={<AccountHeader />}
      footer={
        <Button label={t('test.action')} isLoading={testEmail.isPending} onPress={sendTestEmail} />
      }
    >
      <AccountRows account={account} onEdit={onEdit} />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="recipient"
        label={t('test.recipient')}
        helperText={t('test.recipientHint')}
        errorMessages={createErrorMessages(t('senderAddressError'))}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={sendTestEmail}
      />
      {testEmail.isIdle && account.isLoginRefused && <SendOutcomeNotice errorCode="loginRefused" />}
      {testEmail.isSuccess && <SendOutcomeNotice errorCode={testEmail.data} />}
    </ScrollScreen>
  )
}
