import { Linking } from 'react-native'

import type { Browser } from '../../src/platform/browser'
import type { MailComposer } from '../../src/platform/mail-composer'
import type { Sharing } from '../../src/platform/sharing'
import { addOutboxEntry } from './outbox'
import { siteAddresses } from './site-addresses'

export const sharing: Sharing = {
  shareText: (text) => addOutboxEntry({ title: 'Shared text', text, isImportable: true }),
  shareFile: (file) =>
    addOutboxEntry({ title: `Shared ${file.fileName}`, text: file.text, file, isImportable: true }),
}

export const mailComposer: MailComposer = {
  isAvailable: () => Promise.resolve(true),
  composeMail: ({ to, subject, body, attachment }) =>
    addOutboxEntry({ title: `Draft to ${to}: ${subject}`, text: body, file: attachment }),
}

/** Records every URL, and opens only the local site, so the preview needs no internet. */
export const browser: Browser = {
  openUrl: async (url) => {
    await addOutboxEntry({ title: 'Opened in the browser', text: url })
    if (url.startsWith(siteAddresses.siteUrl)) await Linking.openURL(url)
  },
}
