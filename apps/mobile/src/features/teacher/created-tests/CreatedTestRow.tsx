import type { ClassTestSummary } from '@tallyword/database'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../../../components/ActionRow'
import { ConfirmDialog } from '../../../components/ConfirmDialog'
import { Sheet } from '../../../components/Sheet'
import { useDeleteClassTest } from '../../class-test/queries'
import { ShareTestOptions } from './ShareTestOptions'

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short' })

export function CreatedTestRow({ summary }: { summary: ClassTestSummary }): JSX.Element {
  const { t } = useTranslation()
  const { mutate: deleteTest } = useDeleteClassTest('created')
  const [visibleOverlay, setVisibleOverlay] = useState<'actions' | 'delete' | null>(null)
  const { id, name, testCode, itemCount, savedAt } = summary
  const details = [
    testCode,
    t('common.wordCount', { count: itemCount }),
    DATE_FORMAT.format(savedAt),
  ]

  function closeOverlay(): void {
    setVisibleOverlay(null)
  }

  return (
    <>
      <ActionRow
        title={name}
        description={details.join(' · ')}
        trailingIcon={Share}
        onPress={() => setVisibleOverlay('actions')}
      />
      <Sheet isVisible={visibleOverlay === 'actions'} title={name} onDismiss={closeOverlay}>
        <ShareTestOptions classTestId={id} onSelect={closeOverlay} />
        <ActionRow
          icon={Trash}
          tone="error"
          title={t('teacher.createdTests.delete')}
          onPress={() => setVisibleOverlay('delete')}
        />
      </Sheet>
      <ConfirmDialog
        isVisible={visibleOverlay === 'delete'}
        title={t('teacher.createdTests.deleteTitle', { name })}
        message={t('teacher.createdTests.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => {
          closeOverlay()
          deleteTest(id)
        }}
        onCancel={closeOverlay}
      />
    </>
  )
}
