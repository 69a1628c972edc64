import type { JSX, ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { KeyboardProvider } from 'react-native-keyboard-controller'

import { useSettings } from '../features/settings/queries'
import { i18n } from '../i18n'
import { DependenciesContext, type AppDependencies } from '../platform/dependencies'
import { QueryProvider } from '../providers/QueryProvider'
import { ToastProvider } from '../providers/ToastProvider'
import { ThemeProvider } from '../theme'
import { StartupGate } from './StartupGate'

interface AppProvidersProps {
  dependencies: AppDependencies
  children: ReactNode
}

function SettingsThemeProvider({ children }: { children: ReactNode }): JSX.Element {
  return <ThemeProvider appearance={useSettings().appearance}>{children}</ThemeProvider>
}

export function AppProviders({ dependencies, children }: AppProvidersProps): JSX.Element {
  return (
    <DependenciesContext value={dependencies}>
      <I18nextProvider i18n={i18n}>
        <KeyboardProvider>
          <ToastProvider>
            <QueryProvider>
              <StartupGate>
                <SettingsThemeProvider>{children}</SettingsThemeProvider>
              </StartupGate>
            </QueryProvider>
          </ToastProvider>
        </KeyboardProvider>
      </I18nextProvider>
    </DependenciesContext>
  )
}
