import type { DeliveryErrorCode } from '@tallyword/core'
import Send from 'lucide-react-native/icons/send'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { RowContent } from '../../components/RowContent'
import { isAccountError } from './account/is-account-error'
import type { QueueEntry } from './queue/result-queue'
import { RowButton } from './RowButton'
import { useRetryCountdown } from './use-retry-countdown'

interface SendErrorRowProps {
  entry: QueueEntry
  errorCode: DeliveryErrorCode
  onRetry: () => void
}

export function SendErrorRow({ entry, errorCode, onRetry }: SendErrorRowProps): JSX.Element {
  const { t } = useTranslation()
  const countdown = useRetryCountdown(entry)
  const hasFailed = entry.state === 'failed'
  const retryDescription = hasFailed ? t('submission.status.failed') : countdown

  return (
    <RowContent
      icon={Send}
      tone={hasFailed ? 'error' : 'warning'}
      title={t(`submission.cause.${errorCode}`)}
      description={
        isAccountError(errorCode)
          ? t(`submission.status.${errorCode}`, { address: entry.teacherEmail })
          : retryDescription
      }
      trailing={
        errorCode !== 'noAccount' && (
          <RowButton label={t('submission.status.tryNow')} onPress={onRetry} />
        )
      }
    />
  )
}
