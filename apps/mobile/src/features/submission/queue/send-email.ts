import { createResultEmail, type DeliveryErrorCode } from '@tallyword/core'
import {
  clearRefusedLogin,
  getTestResult,
  isLoginRefused,
  recordRefusedLogin,
  type Delivery,
} from '@tallyword/database'
import { SmtpError } from '@tallyword/smtp'

import type { MailDraft } from '../../../platform/mail-composer'
import { loadAccount } from '../account/account-storage'
import type { SendContext } from '../send-context'

/** Only a manual send contacts a server that has refused the login. */
export type SendTrigger = 'automatic' | 'manual'

export async function loadResultDraft(
  { database, digestSha256 }: SendContext,
  { attemptId, teacherEmail }: Delivery,
): Promise<MailDraft> {
  const result = await getTestResult(database, attemptId)
  if (!result) throw new Error(`No finished attempt has attemptId ${attemptId}`)
  return { to: teacherEmail, ...(await createResultEmail(result, digestSha256)) }
}

/**
 * Sends `draft` from the stored account. Resolves to null if the server accepted it, and otherwise
 * to the cause. Rejects only before the server is contacted, if storage cannot be read.
 */
export async function sendEmail(
  { database, secureStorage, connectivity, createResultMailer }: SendContext,
  { to, subject, body }: MailDraft,
  trigger: SendTrigger,
): Promise<DeliveryErrorCode | null> {
  const account = await loadAccount(secureStorage)
  if (!account) return 'noAccount'
  const isPaused = await isLoginRefused(database, account.revision)
  if (isPaused && trigger === 'automatic') return 'loginRefused'
  if (!(await connectivity.isOnline())) return 'offline'

  let errorCode: DeliveryErrorCode | null = null
  try {
    await createResultMailer(account.credentials).send(to, subject, body)
  } catch (error) {
    errorCode = error instanceof SmtpError ? error.code : 'deviceError'
  }

  try {
    if (errorCode === 'loginRefused') await recordRefusedLogin(database, account.revision)
    if (errorCode === null && isPaused) await clearRefusedLogin(database, account.revision)
  } catch {
    // The next send repeats this write. Rejecting would report an accepted message as unsent.
  }
  return errorCode
}
