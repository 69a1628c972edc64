import { checkBody } from './check-body'
import { detectFileFormat, type FileFormat } from './mail/file-format'
import { parseEml } from './mail/parse-eml'
import type { MailMessage } from './mail/types'
import type { CheckedEmail } from './types'

const MAX_ATTACHMENT_DEPTH = 10

function parseText(bytes: Uint8Array): MailMessage {
  // Without `fatal`, text in another encoding would be garbled and then reported as changed.
  return { bodies: [new TextDecoder('utf-8', { fatal: true }).decode(bytes)], attachments: [] }
}

async function parseMessage(bytes: Uint8Array, format: FileFormat): Promise<MailMessage> {
  if (format === 'msg') return (await import('./mail/parse-msg')).parseMsg(bytes)
  return format === 'eml' ? parseEml(bytes) : parseText(bytes)
}

function isResultEmail(email: CheckedEmail): boolean {
  return (
    email.verdict !== 'unreadable' ||
    !['noResult', 'archive', 'unsupportedFile'].includes(email.reason)
  )
}

/** The reader may have seen any of the alternative bodies, so a change to either one counts. */
async function checkBodies(
  { subject, bodies }: MailMessage,
  fileName: string,
): Promise<CheckedEmail[]> {
  let unchangedEmails: CheckedEmail[] = []
  for (const body of bodies) {
    const emails = (await checkBody({ subject, body }, fileName)).filter(isResultEmail)
    if (emails.some((email) => email.verdict !== 'unchanged')) return emails
    if (emails.length > 0) unchangedEmails = emails
  }
  return unchangedEmails
}

/** Returns at least one entry: each result in the message and its attachments, or why it has none. */
export async function checkMessage(
  bytes: Uint8Array,
  fileName: string,
  depth = 0,
): Promise<CheckedEmail[]> {
  const format = detectFileFormat(bytes)
  if (format === 'zip') return [{ fileName, verdict: 'unreadable', reason: 'archive' }]
  const message = await parseMessage(bytes, format).catch(() => null)
  if (!message || depth > MAX_ATTACHMENT_DEPTH) {
    return [{ fileName, verdict: 'unreadable', reason: 'unsupportedFile' }]
  }

  const emails = await checkBodies(message, fileName)
  for (const attachment of message.attachments) {
    const attachedEmails = await checkMessage(attachment, fileName, depth + 1)
    // An attached message is always listed; another attachment, such as a logo, only with a result.
    const isMessage = ['eml', 'msg'].includes(detectFileFormat(attachment))
    emails.push(...attachedEmails.filter((email) => isMessage || isResultEmail(email)))
  }
  if (emails.length > 0) return emails
  return [{ fileName, subject: message.subject, verdict: 'unreadable', reason: 'noResult' }]
}
