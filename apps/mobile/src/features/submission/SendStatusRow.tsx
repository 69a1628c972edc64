import MailCheck from 'lucide-react-native/icons/mail-check'
import Send from 'lucide-react-native/icons/send'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'

import { RowContent } from '../../components/RowContent'
import { useToast } from '../../providers/ToastProvider'
import { useSendResultNow } from './queries'
import type { QueueEntry } from './queue/result-queue'
import { SendErrorRow } from './SendErrorRow'

export function SendStatusRow({ entry }: { entry: QueueEntry }): JSX.Element {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { mutate: sendResult } = useSendResultNow()
  const recipient = t('submission.status.recipient', { address: entry.teacherEmail })

  function retrySend(): void {
    sendResult(entry, {
      onSuccess: (errorCode) => {
        if (errorCode === null) return
        const cause = t(`submission.cause.${errorCode}`)
        showToast({ message: t('submission.status.stillUnsent', { cause }) })
      },
    })
  }

  if (entry.state === 'sent') {
    return (
      <RowContent
        icon={MailCheck}
        tone="success"
        title={t('submission.status.sent')}
        description={recipient}
      />
    )
  }
  if (entry.isSending || entry.errorCode === null) {
    return (
      <RowContent
        icon={Send}
        title={t('submission.status.sending')}
        description={recipient}
        trailing={<ActivityIndicator size={20} aria-label={t('submission.status.sending')} />}
      />
    )
  }
  return <SendErrorRow entry={entry} errorCode={entry.errorCode} onRetry={retrySend} />
}
