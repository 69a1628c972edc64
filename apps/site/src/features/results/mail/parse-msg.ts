import MsgReader from '@kenjiuno/msgreader'

import { getMessageBodies } from './message-bodies'
import type { MailMessage } from './types'

export function parseMsg(bytes: Uint8Array): MailMessage {
  const reader = new MsgReader(new Uint8Array(bytes).buffer)
  const { error, subject, body, bodyHtml, html, attachments = [] } = reader.getFileData()
  if (error) throw new Error(`Invalid Outlook message (error: ${error})`)
  return {
    subject,
    // Outlook derives `body` from the HTML, so the HTML is needed only when `body` is absent.
    bodies: body ? [body] : getMessageBodies(body, bodyHtml ?? new TextDecoder().decode(html)),
    attachments: attachments
      // A link to a cloud file is an attachment with no content.
      .filter((attachment) => attachment.innerMsgContent ?? attachment.dataId !== undefined)
      .map((attachment) => reader.getAttachment(attachment).content),
  }
}
