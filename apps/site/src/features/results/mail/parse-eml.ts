import PostalMime from 'postal-mime'

import { getMessageBodies } from './message-bodies'
import type { MailMessage } from './types'

export async function parseEml(bytes: Uint8Array): Promise<MailMessage> {
  const email = await PostalMime.parse(bytes, {
    forceRfc822Attachments: true,
    attachmentEncoding: 'arraybuffer',
  })
  return {
    subject: email.subject,
    bodies: getMessageBodies(email.text, email.html),
    attachments: email.attachments.map(({ content }) => new Uint8Array(content as ArrayBuffer)),
  }
}
