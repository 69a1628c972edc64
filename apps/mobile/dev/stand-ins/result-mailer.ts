import { createFileName } from '@tallyword/core'
import { formatMessage, SmtpError, type SmtpErrorCode } from '@tallyword/smtp'
import { randomUUID } from 'expo-crypto'

import type { MailCredentials, ResultMailer } from '../../src/platform/result-mailer'
import { TEST_ACCOUNT } from '../test-account'
import { connectivity } from './device-state'
import { addOutboxEntry } from './outbox'

const TIMEOUT_MS = 20_000

/** Enter one of these hosts as the sending account's server to simulate its failure. */
const ERROR_CODE_BY_HOST = new Map<string, SmtpErrorCode>([
  ['busy.school.example', 'serverBusy'],
  ['timeout.school.example', 'timeout'],
])

function getErrorCode({ host, username, password }: MailCredentials): SmtpErrorCode | null {
  const expected = TEST_ACCOUNT.credentials
  if (!connectivity.state.getValue()) return 'connectionFailed'
  if (host !== expected.host) return ERROR_CODE_BY_HOST.get(host) ?? 'connectionFailed'
  return username === expected.username && password === expected.password ? null : 'loginRefused'
}

export function createResultMailer(credentials: MailCredentials): ResultMailer {
  return {
    async send(to, subject, body) {
      const errorCode = getErrorCode(credentials)
      if (errorCode === 'timeout') await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS))
      if (errorCode) throw new SmtpError(errorCode, `Simulated failure (host: ${credentials.host})`)

      const from = credentials.senderAddress
      const text = formatMessage({
        from,
        to,
        subject,
        body,
        sentAt: Date.now(),
        uniqueId: randomUUID(),
      })
      await addOutboxEntry({
        title: `E-mail to ${to}: ${subject}`,
        text: body,
        file: { fileName: createFileName(subject, 'eml'), mimeType: 'message/rfc822', text },
      })
    },
  }
}
