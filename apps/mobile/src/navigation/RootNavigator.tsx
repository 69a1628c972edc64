import { Stack } from 'expo-router'
import type { JSX } from 'react'

import { useRunningAttemptStore } from '../features/class-test/queries'

/**
 * While a class test runs, the router drops the protected routes from the history and ignores
 * links to them, which leaves only the run. Add every new route inside `Stack.Protected`.
 */
export function RootNavigator(): JSX.Element {
  const isAttemptRunning = useRunningAttemptStore() !== null
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!isAttemptRunning}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="class-test/[classTestId]" />
        <Stack.Screen name="examples" />
        <Stack.Screen name="import" />
        <Stack.Screen name="lists/[listId]/edit" />
        <Stack.Screen name="lists/[listId]/index" />
        <Stack.Screen name="lists/[listId]/items/[itemId]" />
        <Stack.Screen name="lists/[listId]/items/new" />
        <Stack.Screen name="lists/[listId]/mistakes" />
        <Stack.Screen name="lists/[listId]/practice" />
        <Stack.Screen name="lists/new" />
        <Stack.Screen name="merge" />
        <Stack.Screen name="results-queue" />
        <Stack.Screen name="sending-account" />
        <Stack.Screen name="submission/[attemptId]" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Screen name="class-test/run" dangerouslySingular />
    </Stack>
  )
}
