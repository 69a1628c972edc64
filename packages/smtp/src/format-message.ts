import { encodeBase64 } from './base64'
import { SmtpError } from './smtp-error'

export interface MailMessage {
  from: string
  to: string
  subject: string
  body: string
  /** Unix time in milliseconds. */
  sentAt: number
  /** A globally unique token. It becomes the local part of the Message-ID header. */
  uniqueId: string
}

const ADDRESS = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d.-]+$/i
// Printable ASCII that fits on the header's first line and cannot be read as an encoded word.
const LITERAL_SUBJECT = /^(?!.*=\?)[ -~]{0,69}$/
// 10 code points are at most 40 bytes, which keeps an encoded word under RFC 2047's 75 characters.
const ENCODED_WORD_TEXT = /[^]{1,10}/gu
const BASE64_LINE = /.{1,76}/g

function encodeSubject(subject: string): string {
  if (LITERAL_SUBJECT.test(subject)) return subject
  const chunks = subject.match(ENCODED_WORD_TEXT) ?? []
  return chunks.map((chunk) => `=?UTF-8?B?${encodeBase64(chunk)}?=`).join('\r\n ')
}

/**
 * Returns the RFC 5322 text of `message`. The body is base64, so the text is 7-bit and no line
 * needs dot-stuffing. Throws `SmtpError` for an address that could inject a header or a command.
 */
export function formatMessage({ from, to, subject, body, sentAt, uniqueId }: MailMessage): string {
  if (!ADDRESS.test(from)) {
    throw new SmtpError('senderRefused', `Invalid from address: ${JSON.stringify(from)}`)
  }
  if (!ADDRESS.test(to)) {
    throw new SmtpError('recipientRefused', `Invalid to address: ${JSON.stringify(to)}`)
  }

  return [
    `From: ${from}`,
    `To: ${to}`,
    `Subject: ${encodeSubject(subject)}`,
    `Date: ${new Date(sentAt).toUTCString().replace('GMT', '+0000')}`,
    `Message-ID: <${uniqueId}${from.slice(from.indexOf('@'))}>`,
    'Auto-Submitted: auto-generated',
    'MIME-Version: 1.0',
    'Content-Type: text/plain; charset=utf-8',
    'Content-Transfer-Encoding: base64',
    '',
    ...(encodeBase64(body.replace(/\r?\n/g, '\r\n')).match(BASE64_LINE) ?? []),
    '',
  ].join('\r\n')
}
