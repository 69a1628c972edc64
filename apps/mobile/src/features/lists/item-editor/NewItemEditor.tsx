import { MAX_LIST_ITEM_COUNT, type WordPair } from '@tallyword/core'
import { addItem, type WordListSummary } from '@tallyword/database'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../../components/Button'
import { ButtonRow } from '../../../components/ButtonRow'
import { DiscardChangesDialog } from '../../../components/DiscardChangesDialog'
import { Notice } from '../../../components/Notice'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { ScrollScreen } from '../../../components/ScrollScreen'
import { useAnnouncement } from '../../../hooks/use-announcement'
import { useWordListMutation } from '../queries'
import { ItemFields } from './ItemFields'
import { useItemForm } from './use-item-form'

export function NewItemEditor({ list }: { list: WordListSummary }): JSX.Element {
  const { t } = useTranslation()
  const addition = useWordListMutation((database, pair: WordPair, now) =>
    addItem(database, list.id, pair, now),
  )
  const { form, guard, saveAndClose, saveAndClear } = useItemForm(
    { prompt: '', answer: '' },
    addition,
  )
  const isListFull = list.itemCount >= MAX_LIST_ITEM_COUNT
  const savedMessage = addition.isSuccess
    ? t('lists.itemEditor.saved', { ...addition.variables })
    : undefined
  useAnnouncement(savedMessage)

  return (
    <ScrollScreen
      header={<ScreenHeader navigationIcon="close" title={t('lists.addWord')} />}
      footer={
        isListFull ? (
          <Notice
            tone="warning"
            title={t('lists.listFull', { maxItemCount: MAX_LIST_ITEM_COUNT })}
          />
        ) : (
          <ButtonRow>
            <Button variant="tonal" label={t('common.save')} onPress={saveAndClose} />
            <Button label={t('lists.itemEditor.saveAndNext')} onPress={saveAndClear} />
          </ButtonRow>
        )
      }
    >
      <ItemFields form={form} languagePair={list} autoFocus={!isListFull} onSubmit={saveAndClear} />
      {savedMessage && <Notice tone="success" title={savedMessage} />}
      <DiscardChangesDialog guard={guard} />
    </ScrollScreen>
  )
}
