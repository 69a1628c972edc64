import type { WordListContent } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '../../components/ConfirmDialog'
import { Text } from '../../components/Text'
import { useDependencies } from '../../platform/dependencies'
import { useListSubmission } from './use-list-submission'

interface SubmitListDialogProps {
  content: WordListContent
  isVisible: boolean
  onDismiss: () => void
}

export function SubmitListDialog({
  content,
  isVisible,
  onDismiss,
}: SubmitListDialogProps): JSX.Element {
  const { t } = useTranslation()
  const { submissionEmail } = useDependencies().siteAddresses
  const { isReady, hasMailAccount, submitList } = useListSubmission(content, isVisible)
  const variant = hasMailAccount ? 'withMailAccount' : 'withoutMailAccount'
  return (
    <ConfirmDialog
      isVisible={isVisible && isReady}
      title={t('export.submission.confirmTitle')}
      message={t('export.submission.confirmMessage')}
      confirmLabel={t(`export.submission.${variant}.confirm`)}
      onConfirm={() => {
        onDismiss()
        submitList()
      }}
      onCancel={onDismiss}
    >
      <Text color="onSurfaceVariant">{t(`export.submission.${variant}.instruction`)}</Text>
      <Text selectable variant="bodyStrong">
        {submissionEmail}
      </Text>
    </ConfirmDialog>
  )
}
