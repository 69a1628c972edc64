import { zodResolver } from '@hookform/resolvers/zod'
import { wordPairSchema, type WordPair } from '@tallyword/core'
import type { UseMutationResult } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useForm, type UseFormReturn } from 'react-hook-form'

import {
  useUnsavedChangesGuard,
  type UnsavedChangesGuard,
} from '../../../hooks/use-unsaved-changes-guard'
import { goBack } from '../../../navigation/go-back'

export interface ItemForm {
  form: UseFormReturn<WordPair>
  guard: UnsavedChangesGuard
  saveAndClose: () => void
  saveAndClear: () => void
  /** Leaves the editor without asking about unsaved text. */
  closeEditor: () => void
}

export function useItemForm<Result>(
  { prompt, answer }: WordPair,
  saveMutation: UseMutationResult<Result, Error, WordPair>,
): ItemForm {
  const form = useForm<WordPair>({
    resolver: zodResolver(wordPairSchema),
    defaultValues: { prompt, answer },
    mode: 'onChange',
  })
  const { isDirty } = form.formState
  const guard = useUnsavedChangesGuard(isDirty)
  const isFocused = useIsFocused()

  function closeEditor(): void {
    guard.allowLeaving()
    goBack()
  }

  function clearFields(): void {
    form.reset(undefined, { keepFieldsRef: true })
    form.setFocus('prompt')
  }

  function savePair(onSuccess: () => void): void {
    // A second tap can arrive while the editor slides away.
    if (!isFocused) return
    // After "Save & next" the fields are empty, and there is nothing more to save.
    if (saveMutation.isSuccess && !isDirty) onSuccess()
    else void form.handleSubmit((pair) => saveMutation.mutate(pair, { onSuccess }))()
  }

  return {
    form,
    guard,
    saveAndClose: () => savePair(closeEditor),
    saveAndClear: () => savePair(clearFields),
    closeEditor,
  }
}
