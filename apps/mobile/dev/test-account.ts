import {
  ACCOUNT_STORAGE_KEY,
  type StoredAccount,
} from '../src/features/submission/account/account-storage'
import type { SecureStorage } from '../src/platform/secure-storage'

/** The only login that the stand-in mail server accepts. */
export const TEST_ACCOUNT: StoredAccount = {
  revision: 'test',
  credentials: {
    host: 'smtp.school.example',
    port: 465,
    senderAddress: 'tablets@school.example',
    username: 'tablets@school.example',
    password: 'test-password',
  },
}

/** Supplies `TEST_ACCOUNT` while none is stored. Removing it lasts until the page is reloaded. */
export function addTestAccount(secureStorage: SecureStorage): SecureStorage {
  const defaultItems = new Map([[ACCOUNT_STORAGE_KEY, JSON.stringify(TEST_ACCOUNT)]])
  return {
    ...secureStorage,
    getItem: async (key) => (await secureStorage.getItem(key)) ?? defaultItems.get(key) ?? null,
    deleteItem: (key) => {
      defaultItems.delete(key)
      return secureStorage.deleteItem(key)
    },
  }
}
