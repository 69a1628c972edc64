import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import type { UnsavedChangesGuard } from '../hooks/use-unsaved-changes-guard'
import { ConfirmDialog } from './ConfirmDialog'

export function DiscardChangesDialog({ guard }: { guard: UnsavedChangesGuard }): JSX.Element {
  const { t } = useTranslation()
  return (
    <ConfirmDialog
      isVisible={guard.isConfirming}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={guard.confirmLeaving}
      onCancel={guard.cancelLeaving}
    />
  )
}
