// In a browser, msgreader needs the `buffer` and `string_decoder` packages.
import MsgReader from '@kenjiuno/msgreader'

import { getMessageBodies } from './message-bodies'
import type { MailMessage } from './types'

const NON_UNICODE_BODY_TAG = 0x1000001e

/** Such a body is in the code page of the saving PC, and garbled text would be read as an edit. */
function rejectNonUnicodeBody(_fields: unknown, tag: number): void {
  if (tag === NON_UNICODE_BODY_TAG) throw new Error('The Outlook message body is not Unicode')
}

export function parseMsg(bytes: Uint8Array): MailMessage {
  const reader = new MsgReader(new Uint8Array(bytes).buffer)
  reader.parserConfig = { propertyObserver: rejectNonUnicodeBody }
  const { error, subject, body, bodyHtml, html, attachments = [] } = reader.getFileData()
  if (error) throw new Error(`Invalid Outlook message (error: ${error})`)
  return {
    subject,
    bodies: body
      ? [body]
      : getMessageBodies(body, bodyHtml ?? new TextDecoder('utf-8', { fatal: true }).decode(html)),
    attachments: attachments
      // A link to a cloud file is an attachment with no content.
      .filter((attachment) => attachment.innerMsgContent ?? attachment.dataId !== undefined)
      .map((attachment) => reader.getAttachment(attachment).content),
  }
}
