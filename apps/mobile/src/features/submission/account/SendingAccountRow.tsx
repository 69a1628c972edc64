import { router } from 'expo-router'
import AtSign from 'lucide-react-native/icons/at-sign'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../../../components/ActionRow'
import { useSendingAccount } from '../queries'

export function SendingAccountRow(): JSX.Element {
  const { t } = useTranslation()
  const { data: account } = useSendingAccount()
  const description = account === null ? t('submission.account.none') : account?.senderAddress

  return (
    <ActionRow
      icon={AtSign}
      tone={account?.isLoginRefused ? 'error' : 'warning'}
      title={t('submission.account.title')}
      description={account?.isLoginRefused ? t('submission.cause.loginRefused') : description}
      onPress={() => router.navigate('/sending-account')}
    />
  )
}
