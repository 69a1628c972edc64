import { Tabs } from 'expo-router/js-tabs'
import type { JSX } from 'react'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { usePendingShare } from '../features/import/use-pending-share'
import { TabBar } from './TabBar'

export function TabNavigator(): JSX.Element {
  // The tabs are not mounted during a class test, so a share waits until it is over.
  usePendingShare()

  // The tab bar covers the bottom inset, so the screens above it must not pad for it again.
  const screenInsets = { ...useSafeAreaInsets(), bottom: 0 }
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
    />
  )
}
