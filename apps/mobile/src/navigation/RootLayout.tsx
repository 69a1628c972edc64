import type { JSX } from 'react'

import { ResultQueueWorker } from '../features/submission/ResultQueueWorker'
import { RootNavigator } from './RootNavigator'

/** The navigator, beside the background jobs, which render nothing. */
export function RootLayout(): JSX.Element {
  return (
    <>
      <RootNavigator />
      <ResultQueueWorker />
    </>
  )
}
