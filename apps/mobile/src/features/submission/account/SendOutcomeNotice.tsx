import type { DeliveryErrorCode } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../../components/Notice'
import { useAnnouncement } from '../../../hooks/use-announcement'

/** `errorCode` is null after a test e-mail was accepted. */
export function SendOutcomeNotice({
  errorCode,
}: {
  errorCode: DeliveryErrorCode | null
}): JSX.Element {
  const { t } = useTranslation('translation', { keyPrefix: 'submission' })
  const title = t(errorCode ? `cause.${errorCode}` : 'account.test.sent')
  const message = t(errorCode ? `advice.${errorCode}` : 'account.test.sentMessage')
  useAnnouncement(title)

  return <Notice tone={errorCode ? 'error' : 'success'} title={title} message={message} />
}
