import MailCheck from 'lucide-react-native/icons/mail-check'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { RowContent } from '../../../components/RowContent'
import { useToast } from '../../../providers/ToastProvider'
import { useSendResultAgain } from '../queries'
import { RowButton } from '../RowButton'
import { formatEntryDescription } from './format-entry'
import type { QueueEntry } from './result-queue'

export function SentResultRow({ entry }: { entry: QueueEntry }): JSX.Element {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { mutate, isPending, variables } = useSendResultAgain()

  function sendAgain(): void {
    mutate(entry, {
      onSuccess: (errorCode) => {
        const message = errorCode
          ? t('submission.queue.notSentAgain', { cause: t(`submission.cause.${errorCode}`) })
          : t('submission.queue.sentAgain', { address: entry.teacherEmail })
        showToast({ message })
      },
    })
  }

  return (
    <RowContent
      icon={MailCheck}
      tone="success"
      title={entry.studentName}
      description={formatEntryDescription(entry)}
      trailing={
        entry.resendRevokedAt === null && (
          <RowButton
            label={t('submission.queue.sendAgain')}
            accessibilityLabel={t('submission.queue.sendAgainLabel', {
              studentName: entry.studentName,
            })}
            // FlashList reuses this component for other entries while the send is pending.
            isLoading={isPending && variables.attemptId === entry.attemptId}
            onPress={sendAgain}
          />
        )
      }
    />
  )
}
