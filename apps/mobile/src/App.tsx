import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { JSX } from 'react'

import type { AppDependencies } from './platform/dependencies'
import { AppProviders } from './startup/AppProviders'

// StartupGate hides the splash screen.
void preventAutoHideAsync()

const routeContext = require.context('./app')

export function App({ dependencies }: { dependencies: AppDependencies }): JSX.Element {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  )
}
