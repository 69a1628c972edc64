import { useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { App } from '../src/App'
import { devDependencies } from './dev-dependencies'
import { ControlPanel } from './panel/ControlPanel'

/** The panel has its own space above the app, so it covers none of the app's controls. */
export function DevRoot(): JSX.Element {
  const [launchCount, setLaunchCount] = useState(1)
  return (
    <View style={styles.fill}>
      <ControlPanel onRelaunch={() => setLaunchCount((count) => count + 1)} />
      <SafeAreaProvider style={styles.fill}>
        <App key={launchCount} dependencies={devDependencies} />
      </SafeAreaProvider>
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } })
