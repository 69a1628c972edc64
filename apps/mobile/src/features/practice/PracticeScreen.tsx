import type { JSX } from 'react'

import { RunLoader } from './RunLoader'

export function PracticeScreen(): JSX.Element {
  return <RunLoader mode="all" />
}
