import { isSameServerLogin } from '@tallyword/core'

import type { AppDependencies } from '../../../platform/dependencies'
import type { MailCredentials } from '../../../platform/result-mailer'
import type { SecureStorage } from '../../../platform/secure-storage'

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

async function loadPassword(secureStorage: SecureStorage, login: MailCredentials): Promise<string> {
  const storedAccount = await loadAccount(secureStorage)
  if (!storedAccount || !isSameServerLogin(storedAccount.credentials, login)) {
    throw new Error(`No password is stored for ${login.username} at ${login.host}:${login.port}`)
  }
  return storedAccount.credentials.password
}

/** An empty `credentials.password` keeps the stored one, and rejects if the login has changed. */
export async function saveAccount(
  { secureStorage, getRandomBytes }: AppDependencies,
  credentials: MailCredentials,
): Promise<void> {
  const password = credentials.password || (await loadPassword(secureStorage, credentials))
  const account: StoredAccount = {
    credentials: { ...credentials, password },
    revision: getRandomBytes(REVISION_BYTE_COUNT).join('-'),
  }
  await secureStorage.setItem(ACCOUNT_STORAGE_KEY, JSON.stringify(account))
}

export function deleteAccount(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.deleteItem(ACCOUNT_STORAGE_KEY)
}
