import { Redirect } from 'expo-router'
import { useState, type JSX } from 'react'

import { useRunningAttemptStore } from '../queries'
import { RunningAttempt } from './RunningAttempt'

export function ClassTestRunScreen(): JSX.Element {
  const store = useRunningAttemptStore()
  const [attemptId] = useState(() => store?.getAttempt().id)
  if (store) return <RunningAttempt store={store} />
  return <Redirect href={attemptId ? `/submission/${attemptId}` : '/'} />
}
