import { zodResolver } from '@hookform/resolvers/zod'
import {
  MAX_TITLE_LENGTH,
  wordListDetailsSchema,
  type LanguagePair,
  type WordListDetails,
} from '@tallyword/core'
import type { UseMutationResult } from '@tanstack/react-query'
import type { JSX } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '../../../components/Button'
import { DiscardChangesDialog } from '../../../components/DiscardChangesDialog'
import { FormTextField } from '../../../components/FormTextField'
import { LanguagePairField } from '../../../components/LanguagePairField'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { ScrollScreen } from '../../../components/ScrollScreen'
import { Text } from '../../../components/Text'
import { useSaveDefaultLanguagePair } from '../../../hooks/use-default-language-pair'
import { useUnsavedChangesGuard } from '../../../hooks/use-unsaved-changes-guard'

interface ListFormProps<Result> {
  heading: string
  submitLabel: string
  initialDetails: WordListDetails
  saveMutation: UseMutationResult<Result, Error, WordListDetails>
  onSaved: (result: Result) => void
}

export function ListForm<Result>({
  heading,
  submitLabel,
  initialDetails,
  saveMutation,
  onSaved,
}: ListFormProps<Result>): JSX.Element {
  const { t } = useTranslation()
  const saveDefaultLanguagePair = useSaveDefaultLanguagePair()
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(wordListDetailsSchema),
    defaultValues: initialDetails,
    mode: 'onChange',
  })
  const [promptLang, answerLang] = useWatch({ control, name: ['promptLang', 'answerLang'] })
  const guard = useUnsavedChangesGuard(formState.isDirty)

  function setLanguagePair(languagePair: LanguagePair): void {
    setValue('promptLang', languagePair.promptLang, { shouldDirty: true })
    setValue('answerLang', languagePair.answerLang, { shouldDirty: true })
  }

  function saveDetails(details: WordListDetails): void {
    if (saveMutation.isSuccess) return
    saveMutation.mutate(details, {
      onSuccess: (result) => {
        saveDefaultLanguagePair(details)
        guard.allowLeaving()
        onSaved(result)
      },
    })
  }

  function submitForm(): void {
    void handleSubmit(saveDetails)()
  }

  return (
    <ScrollScreen
      header={<ScreenHeader navigationIcon="close" title={heading} />}
      footer={<Button label={submitLabel} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('lists.listEditor.titleLabel')}
        placeholder={t('lists.listEditor.titlePlaceholder')}
        autoFocus={initialDetails.title === ''}
        returnKeyType="done"
        errorMessages={{
          empty: t('lists.listEditor.titleEmpty'),
          tooLong: t('common.tooLong', { maxLength: MAX_TITLE_LENGTH }),
        }}
      />
      <LanguagePairField value={{ promptLang, answerLang }} onChange={setLanguagePair} />
      <Text variant="caption">{t('lists.listEditor.languageHint')}</Text>
      <DiscardChangesDialog guard={guard} />
    </ScrollScreen>
  )
}
