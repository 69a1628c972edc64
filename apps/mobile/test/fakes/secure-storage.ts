import type { SecureStorage } from '../../src/platform/secure-storage'

export function createFakeSecureStorage(): SecureStorage & { values: Map<string, string> } {
  const values = new Map<string, string>()
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value)
    },
    deleteItem: async (key) => {
      values.delete(key)
    },
  }
}
