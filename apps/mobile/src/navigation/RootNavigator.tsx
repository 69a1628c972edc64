import { Stack } from 'expo-router'
import type { JSX } from 'react'

import { useColors } from '../theme'

export function RootNavigator(): JSX.Element {
  const colors = useColors()
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  )
}
