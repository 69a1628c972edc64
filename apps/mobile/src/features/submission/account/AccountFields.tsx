import { canKeepPassword, IMPLICIT_TLS_PORT, type SendingAccount } from '@tallyword/core'
import type { JSX } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormTextField } from '../../../components/FormTextField'
import { VERBATIM_INPUT_PROPS } from '../../../components/TextField'
import { createErrorMessages } from './error-messages'
import { ProviderRow } from './ProviderRow'
import type { AccountFormHandle } from './use-account-form'

const TEXT_FIELDS = [
  { name: 'host', inputMode: 'url' },
  { name: 'port', inputMode: 'numeric' },
  { name: 'senderAddress', inputMode: 'email' },
  { name: 'username', inputMode: 'email' },
] as const

interface AccountFieldsProps {
  form: AccountFormHandle
  savedAccount: SendingAccount | null
  onSubmit: () => void
}

export function AccountFields({ form, savedAccount, onSubmit }: AccountFieldsProps): JSX.Element {
  const { t } = useTranslation('translation', { keyPrefix: 'submission.account' })
  const values = useWatch({ control: form.control })
  const savedPasswordHint = canKeepPassword(savedAccount, values)
    ? 'passwordKept'
    : 'passwordCleared'

  function fillField(name: keyof typeof values, value: string): void {
    form.setValue(name, value, { shouldDirty: true })
    form.clearErrors(name)
  }

  function applyPreset(host: string): void {
    fillField('host', host)
    fillField('port', String(IMPLICIT_TLS_PORT))
  }

  function suggestUsername(): void {
    if (!values.username && values.senderAddress) fillField('username', values.senderAddress)
  }

  return (
    <>
      <ProviderRow host={values.host ?? ''} onSelect={applyPreset} />
      {TEXT_FIELDS.map(({ name, inputMode }, index) => (
        <FormTextField
          key={name}
          {...VERBATIM_INPUT_PROPS}
          control={form.control}
          name={name}
          label={t(name)}
          errorMessages={createErrorMessages(t(`${name}Error`))}
          inputMode={inputMode}
          enterKeyHint="next"
          submitBehavior="submit"
          onFocus={name === 'username' ? suggestUsername : undefined}
          onSubmitEditing={() => form.setFocus(TEXT_FIELDS[index + 1]?.name ?? 'password')}
        />
      ))}
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        secureTextEntry
        control={form.control}
        name="password"
        label={t('password')}
        helperText={t(savedAccount ? savedPasswordHint : 'passwordNew')}
        errorMessages={{ empty: t(savedAccount ? 'passwordCleared' : 'passwordError') }}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  )
}
