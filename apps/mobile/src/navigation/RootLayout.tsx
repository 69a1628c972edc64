import type { JSX } from 'react'

import { RootNavigator } from './RootNavigator'

/** The navigator, beside the background jobs, which render nothing. */
export function RootLayout(): JSX.Element {
  return (
    <>
      <RootNavigator />
    </>
  )
}
