import PencilLine from 'lucide-react-native/icons/pencil-line'
import { useMemo, useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { RowContent } from '../../components/RowContent'
import { Sheet } from '../../components/Sheet'
import { useListWithItems } from '../lists/queries'
import { ExportOptions } from './ExportOptions'
import { SubmitListDialog } from './SubmitListDialog'

interface ExportSheetProps {
  listId: string
  isVisible: boolean
  onDismiss: () => void
}

export function ExportSheet({
  listId,
  isVisible,
  onDismiss,
}: ExportSheetProps): JSX.Element | null {
  const { t } = useTranslation()
  const { data } = useListWithItems(listId)
  const content = useMemo(() => data && { ...data.list, items: data.items }, [data])
  const [isSubmitDialogVisible, setIsSubmitDialogVisible] = useState(false)

  // List detail shows the loading and error states of the same query.
  if (!content) return null
  return (
    <>
      <Sheet
        isVisible={isVisible}
        title={t('export.title', { title: content.title })}
        onDismiss={onDismiss}
      >
        {content.items.length === 0 ? (
          <RowContent
            icon={PencilLine}
            title={t('export.empty.title')}
            description={t('export.empty.message')}
          />
        ) : (
          <ExportOptions
            content={content}
            onSelect={onDismiss}
            onSubmitList={() => setIsSubmitDialogVisible(true)}
          />
        )}
      </Sheet>
      <SubmitListDialog
        content={content}
        isVisible={isSubmitDialogVisible}
        onDismiss={() => setIsSubmitDialogVisible(false)}
      />
    </>
  )
}
