import type { DigestSha256 } from '@tallyword/core'
import type { SqlDriver } from '@tallyword/database'
import { createContext } from 'react'

import { useRequiredContext } from '../hooks/use-required-context'
import type { AppFocus } from './app-focus'
import type { Browser } from './browser'
import type { Clock } from './clock'
import type { Connectivity } from './connectivity'
import type { GuidedMode } from './guided-mode'
import type { ImportSources } from './import-sources'
import type { MailComposer } from './mail-composer'
import type { MailCredentials, ResultMailer } from './result-mailer'
import type { SecureStorage } from './secure-storage'
import type { Sharing } from './sharing'
import type { SiteAddresses } from './site-addresses'

/** Everything that differs between a phone, the dev preview and a test. */
export interface AppDependencies {
  openSqlDriver: () => Promise<SqlDriver>
  createResultMailer: (credentials: MailCredentials) => ResultMailer
  digestSha256: DigestSha256
  getRandomBytes: (byteCount: number) => Uint8Array
  appFocus: AppFocus
  browser: Browser
  clock: Clock
  connectivity: Connectivity
  guidedMode: GuidedMode
  importSources: ImportSources
  mailComposer: MailComposer
  secureStorage: SecureStorage
  sharing: Sharing
  siteAddresses: SiteAddresses
}

export const DependenciesContext = createContext<AppDependencies | null>(null)

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext')
}
