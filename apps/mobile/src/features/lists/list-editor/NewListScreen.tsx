import type { WordListDetails } from '@tallyword/core'
import { createWordLists } from '@tallyword/database'
import { router } from 'expo-router'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { useDefaultLanguagePair } from '../../../hooks/use-default-language-pair'
import { useWordListMutation } from '../queries'
import { ListForm } from './ListForm'

export function NewListScreen(): JSX.Element {
  const { t } = useTranslation()
  const defaultLanguagePair = useDefaultLanguagePair()
  const creation = useWordListMutation((database, details: WordListDetails, now) =>
    createWordLists(database, [{ ...details, source: 'own', items: [] }], now),
  )
  return (
    <ListForm
      heading={t('lists.newList')}
      submitLabel={t('lists.listEditor.create')}
      initialDetails={{ title: '', ...defaultLanguagePair }}
      saveMutation={creation}
      onSaved={([listId]) => router.replace(`/lists/${listId}`)}
    />
  )
}
