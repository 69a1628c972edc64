import type { JSX } from 'react'
import { Text, View } from 'react-native'

import type { GuidedMode } from '../../src/platform/guided-mode'
import { addSampleLists, SAMPLE_DATA } from '../sample-data'
import { guidedMode } from '../stand-ins/device-state'
import { STORAGE_MODES, storageMode } from '../stand-ins/sql-driver'
import { panelStyles } from './panel-styles'
import { PanelButton } from './PanelButton'
import { useObservableValue } from './use-observable-value'

function setLockKind(lockKind: GuidedMode['lockKind']): void {
  guidedMode.lockKind = lockKind
}

export function ToolsDrawer({ onRelaunch }: { onRelaunch: () => void }): JSX.Element {
  const currentStorageMode = useObservableValue(storageMode)

  function relaunchWithLock(lockKind: GuidedMode['lockKind']): void {
    setLockKind(lockKind)
    onRelaunch()
  }

  return (
    <View style={panelStyles.group}>
      <View style={panelStyles.buttons}>
        <PanelButton label="Relaunch as iOS" onPress={() => relaunchWithLock('guidedAccess')} />
        <PanelButton
          label="Relaunch as Android"
          onPress={() => relaunchWithLock('screenPinning')}
        />
      </View>
      <Text style={panelStyles.mutedText}>Storage</Text>
      <View style={panelStyles.buttons}>
        {STORAGE_MODES.map((mode) => (
          <PanelButton
            key={mode}
            label={mode}
            isActive={mode === currentStorageMode}
            onPress={() => storageMode.setValue(mode)}
          />
        ))}
      </View>
      <Text style={panelStyles.mutedText}>Add sample data</Text>
      <View style={panelStyles.buttons}>
        {Object.entries(SAMPLE_DATA).map(([name, lists]) => (
          <PanelButton
            key={name}
            label={name}
            onPress={() => void addSampleLists(lists).then(onRelaunch)}
          />
        ))}
      </View>
    </View>
  )
}
