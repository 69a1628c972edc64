import { countRequiredLists, type ImportedWordList } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../../components/Button'
import { Screen } from '../../../components/Screen'
import { ImportHeader } from '../ImportHeader'
import { OmissionNotices } from './OmissionNotices'
import { PairList } from './PairList'
import { PreviewFields } from './PreviewFields'
import { useImportForm } from './use-import-form'
import { usePreview } from './use-preview'

export function PreviewStep({ wordList }: { wordList: ImportedWordList }): JSX.Element {
  const { t } = useTranslation()
  const preview = usePreview(wordList)
  const { control, isSaving, submitForm } = useImportForm(preview)
  const itemCount = preview.items.length
  const listCount = countRequiredLists(itemCount)

  const footer = (
    <Button
      label={
        listCount > 1
          ? t('import.preview.importLists', { count: listCount })
          : t('import.preview.importWords', { count: itemCount })
      }
      isDisabled={itemCount === 0}
      isLoading={isSaving}
      onPress={submitForm}
    />
  )
  return (
    <Screen header={<ImportHeader />} footer={footer}>
      <PairList
        items={preview.items}
        header={<PreviewFields preview={preview} control={control} />}
        footer={preview.textDetails && <OmissionNotices details={preview.textDetails} />}
      />
    </Screen>
  )
}
