import type { WordListContent } from '@tallyword/core'
import { useMutation } from '@tanstack/react-query'
import { setStringAsync as copyText } from 'expo-clipboard'
import { useTranslation } from 'react-i18next'

import { useHasMailAccount } from '../../hooks/use-has-mail-account'
import { formatListDescription } from '../../i18n/format'
import { useDependencies } from '../../platform/dependencies'
import { createListFile } from './list-file'

interface ListSubmission {
  /** False until the device has first reported whether it has a mail account. */
  isReady: boolean
  hasMailAccount: boolean
  submitList: () => void
}

/** Hands `content` to the mail app or, on a device with no mail account, to the share sheet. */
export function useListSubmission(content: WordListContent, isEnabled: boolean): ListSubmission {
  const { t } = useTranslation()
  const { mailComposer, sharing, siteAddresses } = useDependencies()
  const { data: hasMailAccount = false, isFetched: isReady } = useHasMailAccount(isEnabled)

  function composeMail(): Promise<void> {
    const { title, items } = content
    const description = formatListDescription(content, items.length)
    return mailComposer.composeMail({
      to: siteAddresses.submissionEmail,
      subject: t('export.submission.subject', { title }),
      body: t('export.submission.body', { title, description }),
      attachment: createListFile(content),
    })
  }

  // The share sheet takes no recipient, so the user pastes the address.
  async function copyAddressAndShare(): Promise<void> {
    await copyText(siteAddresses.submissionEmail)
    await sharing.shareFile(createListFile(content))
  }

  const { mutate: submitList } = useMutation({
    mutationFn: hasMailAccount ? composeMail : copyAddressAndShare,
    meta: { errorMessage: t(hasMailAccount ? 'export.submission.mailError' : 'common.shareError') },
  })
  return { isReady, hasMailAccount, submitList }
}
