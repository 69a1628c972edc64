import type { JSX } from 'react'

import { ResultQueueWorker } from '../features/submission/ResultQueueWorker'
import { ModalBackground } from '../providers/ModalBackground'
import { NavigationThemeProvider } from './NavigationThemeProvider'
import { RootNavigator } from './RootNavigator'

/** The navigator, beside the background jobs, which render nothing. */
export function RootLayout(): JSX.Element {
  return (
    <NavigationThemeProvider>
      <ModalBackground>
        <RootNavigator />
      </ModalBackground>
      <ResultQueueWorker />
    </NavigationThemeProvider>
  )
}
