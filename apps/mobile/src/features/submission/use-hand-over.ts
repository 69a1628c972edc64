import { useTranslation } from 'react-i18next'

import { useExclusiveMutation } from '../../hooks/use-exclusive-mutation'
import { useHasMailAccount } from '../../hooks/use-has-mail-account'
import { createSharedFile } from '../../platform/shared-file'
import type { QueueEntry } from './queue/result-queue'
import { loadResultDraft } from './queue/send-email'
import { useSendContext } from './send-context'

interface HandOver {
  hasMailAccount: boolean
  openMailApp: () => void
  shareResultFile: () => void
}

/** Passes a result to another app. `onReturn` says nothing about whether that app sent it. */
export function useHandOver(entry: QueueEntry, onReturn: () => void): HandOver {
  const { t } = useTranslation()
  const context = useSendContext()
  const { mailComposer, sharing } = context

  const { data: hasMailAccount = false } = useHasMailAccount()
  const { mutate: openMailApp } = useExclusiveMutation<void, void>({
    mutationFn: async () => mailComposer.composeMail(await loadResultDraft(context, entry)),
    onSuccess: onReturn,
    meta: { errorMessage: t('submission.handOver.mailError') },
  })
  const { mutate: shareResultFile } = useExclusiveMutation<void, void>({
    mutationFn: async () => {
      const { subject, body } = await loadResultDraft(context, entry)
      await sharing.shareFile(createSharedFile({ title: subject, extension: 'txt', text: body }))
    },
    onSuccess: onReturn,
    meta: { errorMessage: t('common.shareError') },
  })

  return { hasMailAccount, openMailApp, shareResultFile }
}
