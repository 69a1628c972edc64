import { zodResolver } from '@hookform/resolvers/zod'
import { splitIntoLists, wordListDetailsSchema, type WordListContent } from '@tallyword/core'
import { createWordLists } from '@tallyword/database'
import { router } from 'expo-router'
import { useForm, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useSaveDefaultLanguagePair } from '../../../hooks/use-default-language-pair'
import { useToast } from '../../../providers/ToastProvider'
import { useWordListMutation } from '../../lists/queries'
import type { Preview } from './use-preview'

export interface ImportForm {
  control: Control<{ title: string }>
  isSaving: boolean
  submitForm: () => void
}

const titleSchema = wordListDetailsSchema.pick({ title: true })

/** Holds the title, which follows the parsed one until the user edits it, and saves the import. */
export function useImportForm({ title, items, languagePair, skippedLines }: Preview): ImportForm {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const saveDefaultLanguagePair = useSaveDefaultLanguagePair()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(titleSchema),
    values: { title },
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
  })
  const creation = useWordListMutation((database, content: WordListContent, now) => {
    const lists = splitIntoLists(content).map((list) => ({ ...list, source: 'imported' as const }))
    return createWordLists(database, lists, now)
  })

  function openCreatedLists(listIds: string[]): void {
    saveDefaultLanguagePair(languagePair)
    showToast({
      message:
        skippedLines.length > 0
          ? t('import.skipped.title', { count: skippedLines.length })
          : t('import.preview.imported', { count: items.length }),
    })
    if (listIds.length === 1) router.replace(`/lists/${listIds[0]}`)
    else router.dismissTo('/')
  }

  const saveLists = handleSubmit((values) =>
    creation.mutate({ ...values, ...languagePair, items }, { onSuccess: openCreatedLists }),
  )

  return {
    control,
    isSaving: creation.isPending || creation.isSuccess,
    submitForm: () => void saveLists(),
  }
}
