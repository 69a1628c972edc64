import AsyncStorage from '@react-native-async-storage/async-storage'

import type { SecureStorage } from '../../src/platform/secure-storage'

const KEY_PREFIX = 'dev.secureStorage.'

/** Unencrypted, because a browser has no keychain. Do not enter a real password in the preview. */
export const secureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  deleteItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
}
