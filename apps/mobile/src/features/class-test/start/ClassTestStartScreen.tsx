import { useLocalSearchParams } from 'expo-router'
import type { JSX } from 'react'

import { QueryScreen } from '../../../components/QueryScreen'
import { useClassTest } from '../queries'
import { StartForm } from './StartForm'

export function ClassTestStartScreen(): JSX.Element {
  const { classTestId } = useLocalSearchParams<{ classTestId: string }>()
  return (
    <QueryScreen query={useClassTest(classTestId)}>
      {(classTest) => <StartForm classTest={classTest} />}
    </QueryScreen>
  )
}
