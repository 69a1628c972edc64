import { randomBytes } from 'node:crypto'
import { digestSha256 } from '@tallyword/core/testing'
import { openTestDatabase } from '@tallyword/database/testing'
import { Platform } from 'react-native'

import { createFakeClock } from './fakes/clock'
import {
  createFakeAppFocus,
  createFakeConnectivity,
  createFakeGuidedMode,
} from './fakes/device-state'
import { createFakeImportSources } from './fakes/import-sources'
import { createFakeResultMailer } from './fakes/result-mailer'
import { createFakeSecureStorage } from './fakes/secure-storage'

/** Returns fake `AppDependencies` over real SQLite. Their state outlives a restart of the app. */
export async function createTestDevice() {
  const database = await openTestDatabase()
  const resultMailer = createFakeResultMailer()
  return {
    database,
    resultMailer,
    openSqlDriver: jest.fn(async () => database.driver),
    createResultMailer: jest.fn(() => resultMailer),
    digestSha256,
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    appFocus: createFakeAppFocus(),
    browser: { openUrl: jest.fn(async () => {}) },
    clock: createFakeClock(),
    connectivity: createFakeConnectivity(),
    guidedMode: createFakeGuidedMode(Platform.OS === 'ios' ? 'guidedAccess' : 'screenPinning'),
    importSources: createFakeImportSources(),
    mailComposer: { isAvailable: jest.fn(async () => true), composeMail: jest.fn(async () => {}) },
    secureStorage: createFakeSecureStorage(),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    siteAddresses: {
      siteUrl: 'https://tallyword.example/',
      submissionEmail: 'lists@tallyword.example',
    },
  }
}
