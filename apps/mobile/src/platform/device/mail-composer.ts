import { composeAsync, isAvailableAsync } from 'expo-mail-composer'

import type { MailComposer } from '../mail-composer'
import { writeCacheFile } from './cache-file'

export const deviceMailComposer: MailComposer = {
  isAvailable: isAvailableAsync,
  async composeMail({ to, subject, body, attachment }) {
    const attachments = attachment ? [writeCacheFile(attachment)] : []
    await composeAsync({ recipients: [to], subject, body, attachments })
  },
}
