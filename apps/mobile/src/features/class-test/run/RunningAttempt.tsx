import { getCurrentItem, getRemainingMs } from '@tallyword/core'
import { useKeepAwake } from 'expo-keep-awake'
import { useCallback, useEffect, useState, type JSX } from 'react'
import { BackHandler, Platform } from 'react-native'

import type { AttemptStore } from '../attempt-store'
import { FinishingView } from './FinishingView'
import { QuestionView } from './QuestionView'
import { useAttemptMonitor } from './use-attempt-monitor'

export function RunningAttempt({ store }: { store: AttemptStore }): JSX.Element {
  // A snapshot that changes only after an answer. Its timer and its draft go out of date.
  const [attempt, setAttempt] = useState(store.getAttempt)
  const [isEnded, setIsEnded] = useState(getRemainingMs(attempt) === 0)
  const endAttempt = useCallback(() => setIsEnded(true), [])
  const status = useAttemptMonitor(store)
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  useEffect(() => {
    if (Platform.OS !== 'android') return
    // The run is the only route, so Android's back button would otherwise leave the app.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true)
    return () => subscription.remove()
  }, [])

  async function saveAnswer(givenAnswer: string): Promise<void> {
    await store.saveAnswer(givenAnswer)
    setAttempt(store.getAttempt())
  }

  const item = getCurrentItem(attempt)
  if (isEnded || !item) return <FinishingView store={store} />
  return (
    <QuestionView
      store={store}
      attempt={attempt}
      item={item}
      status={status}
      onAnswer={saveAnswer}
      onEnd={endAttempt}
    />
  )
}
