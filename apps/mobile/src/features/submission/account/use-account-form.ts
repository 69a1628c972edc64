import { zodResolver } from '@hookform/resolvers/zod'
import {
  canKeepPassword,
  IMPLICIT_TLS_PORT,
  keptPasswordFormSchema,
  sendingAccountFormSchema,
  type SendingAccount,
} from '@tallyword/core'
import { useForm, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'

import type { MailCredentials } from '../../../platform/result-mailer'

type AccountFormValues = z.input<typeof sendingAccountFormSchema>

export type AccountFormHandle = UseFormReturn<AccountFormValues, unknown, MailCredentials>

export function useAccountForm(savedAccount: SendingAccount | null): AccountFormHandle {
  return useForm<AccountFormValues, unknown, MailCredentials>({
    defaultValues: {
      host: savedAccount?.host ?? '',
      port: String(savedAccount?.port ?? IMPLICIT_TLS_PORT),
      senderAddress: savedAccount?.senderAddress ?? '',
      username: savedAccount?.username ?? '',
      password: '',
    },
    resolver: (values, context, options) => {
      const schema = canKeepPassword(savedAccount, values)
        ? keptPasswordFormSchema
        : sendingAccountFormSchema
      return zodResolver(schema)(values, context, options)
    },
  })
}
