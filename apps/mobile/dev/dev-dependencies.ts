import type { AppDependencies } from '../src/platform/dependencies'
import { digestSha256, getRandomBytes } from '../src/platform/device/crypto'
import { appFocus, clock, connectivity, guidedMode } from './stand-ins/device-state'
import { importSources } from './stand-ins/import-sources'
import { browser, mailComposer, sharing } from './stand-ins/outgoing'
import { createResultMailer } from './stand-ins/result-mailer'
import { secureStorage } from './stand-ins/secure-storage'
import { siteAddresses } from './stand-ins/site-addresses'
import { openSqlDriver } from './stand-ins/sql-driver'
import { addTestAccount } from './test-account'

export const devDependencies: AppDependencies = {
  openSqlDriver,
  createResultMailer,
  digestSha256,
  getRandomBytes,
  appFocus,
  browser,
  clock,
  connectivity,
  guidedMode,
  importSources,
  mailComposer,
  secureStorage: addTestAccount(secureStorage),
  sharing,
  siteAddresses,
}
