import type { JSX } from 'react'

import { RunLoader } from './RunLoader'

export function MistakeDrillScreen(): JSX.Element {
  return <RunLoader mode="mistakes" />
}
