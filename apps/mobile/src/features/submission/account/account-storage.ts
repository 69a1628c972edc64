import { isSameServerLogin } from '@tallyword/core'
import { revokeResending } from '@tallyword/database'

import type { MailCredentials } from '../../../platform/result-mailer'
import type { SecureStorage } from '../../../platform/secure-storage'
import type { SendContext } from '../send-context'

/** One item, so that no crash can leave a password stored beside another server's name. */
export interface StoredAccount {
  credentials: MailCredentials
  /** Differs after each save. */
  revision: string
}

export const ACCOUNT_STORAGE_KEY = 'sendingAccount.v1'
const REVISION_BYTE_COUNT = 8

export async function loadAccount(secureStorage: SecureStorage): Promise<StoredAccount | null> {
  const json = await secureStorage.getItem(ACCOUNT_STORAGE_KEY)
  return json === null ? null : (JSON.parse(json) as StoredAccount)
}

/** An empty `credentials.password` keeps the stored one, and rejects if the login has changed. */
export async function saveAccount(
  { database, secureStorage, clock, getRandomBytes }: SendContext,
  credentials: MailCredentials,
): Promise<void> {
  // An unreadable item is overwritten like a missing one.
  const previous = (await loadAccount(secureStorage).catch(() => null))?.credentials
  const isSameLogin = previous !== undefined && isSameServerLogin(previous, credentials)
  const password = credentials.password || (isSameLogin ? previous.password : '')
  if (password === '') {
    throw new Error(`No password is stored for ${credentials.username} at ${credentials.host}`)
  }

  // Otherwise a student could enter their own account, resend a result and read its answers.
  if (!isSameLogin) await revokeResending(database, clock.getWallTimeMs())

  const account: StoredAccount = {
    credentials: { ...credentials, password },
    revision: getRandomBytes(REVISION_BYTE_COUNT).join('-'),
  }
  await secureStorage.setItem(ACCOUNT_STORAGE_KEY, JSON.stringify(account))
}

export function deleteAccount(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.deleteItem(ACCOUNT_STORAGE_KEY)
}
