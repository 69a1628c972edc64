import type { JSX } from 'react'

import { ScrollScreen } from '../../components/ScrollScreen'
import { Spinner } from '../../components/Spinner'
import { ImportHeader } from './ImportHeader'

export function LoadingStep(): JSX.Element {
  return (
    <ScrollScreen header={<ImportHeader />}>
      <Spinner />
    </ScrollScreen>
  )
}
