import type { JSX } from 'react'

import { ResultQueueWorker } from '../features/submission/ResultQueueWorker'
import { ModalBackground } from '../providers/ModalBackground'
import { RootNavigator } from './RootNavigator'

/** The navigator, beside the background jobs, which render nothing. */
export function RootLayout(): JSX.Element {
  return (
    <>
      <ModalBackground>
        <RootNavigator />
      </ModalBackground>
      <ResultQueueWorker />
    </>
  )
}
