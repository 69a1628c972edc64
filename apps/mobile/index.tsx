import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'

import { App } from './src/App'
import type { AppDependencies } from './src/platform/dependencies'
import { deviceAppFocus } from './src/platform/device/app-focus'
import { deviceBrowser } from './src/platform/device/browser'
import { deviceClock } from './src/platform/device/clock'
import { createDeviceConnectivity } from './src/platform/device/connectivity'
import { digestSha256, getRandomBytes } from './src/platform/device/crypto'
import { deviceGuidedMode } from './src/platform/device/guided-mode'
import { deviceImportSources } from './src/platform/device/import-sources'
import { deviceMailComposer } from './src/platform/device/mail-composer'
import { createDeviceResultMailer } from './src/platform/device/result-mailer'
import { deviceSecureStorage } from './src/platform/device/secure-storage'
import { deviceSharing } from './src/platform/device/sharing'
import { readSiteAddresses } from './src/platform/device/site-addresses'
import { openDeviceSqlDriver } from './src/platform/device/sql-driver'

const dependencies: AppDependencies = {
  openSqlDriver: openDeviceSqlDriver,
  createResultMailer: createDeviceResultMailer,
  digestSha256,
  getRandomBytes,
  appFocus: deviceAppFocus,
  browser: deviceBrowser,
  clock: deviceClock,
  connectivity: createDeviceConnectivity(),
  guidedMode: deviceGuidedMode,
  importSources: deviceImportSources,
  mailComposer: deviceMailComposer,
  secureStorage: deviceSecureStorage,
  sharing: deviceSharing,
  siteAddresses: readSiteAddresses(),
}

function ProductionApp(): ReactElement {
  return <App dependencies={dependencies} />
}

registerRootComponent(ProductionApp)
