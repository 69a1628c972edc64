import type { WordListDetails } from '@tallyword/core'
import { updateWordListDetails } from '@tallyword/database'
import { useLocalSearchParams } from 'expo-router'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryScreen } from '../../../components/QueryScreen'
import { goBack } from '../../../navigation/go-back'
import { useWordListMutation, useWordListSummary } from '../queries'
import { ListForm } from './ListForm'

export function EditListScreen(): JSX.Element {
  const { t } = useTranslation()
  const { listId } = useLocalSearchParams<{ listId: string }>()
  const listQuery = useWordListSummary(listId)
  const update = useWordListMutation((database, details: WordListDetails, now) =>
    updateWordListDetails(database, listId, details, now),
  )
  return (
    <QueryScreen query={listQuery}>
      {({ title, promptLang, answerLang }) => (
        <ListForm
          heading={t('lists.listEditor.editTitle')}
          submitLabel={t('common.save')}
          initialDetails={{ title, promptLang, answerLang }}
          saveMutation={update}
          onSaved={goBack}
        />
      )}
    </QueryScreen>
  )
}
