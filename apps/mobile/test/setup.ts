import { TextDecoder } from 'node:util'
import AsyncStorage from '@react-native-async-storage/async-storage'

// @exodus/bytes detects Node and then expects Node's TextDecoder, not Expo's UTF-8-only one.
globalThis.TextDecoder = TextDecoder

// Hermes has no Intl.PluralRules, so the tests use i18next's fallback rule as a phone does.
delete Intl.PluralRules

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
// Reanimated's mock lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}))
// FlashList renders rows only after a native layout pass. FlatList takes the same props.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }))

beforeEach(() => AsyncStorage.clear())
