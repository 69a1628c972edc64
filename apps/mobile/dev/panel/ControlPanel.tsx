import { useState, type JSX } from 'react'
import { ScrollView, View } from 'react-native'
import { initialWindowMetrics } from 'react-native-safe-area-context'

import type { ObservableValue } from '../../test/fakes/observable-value'
import { appFocus, connectivity, guidedMode } from '../stand-ins/device-state'
import { OutboxDrawer } from './OutboxDrawer'
import { panelStyles } from './panel-styles'
import { PanelButton } from './PanelButton'
import { ToolsDrawer } from './ToolsDrawer'
import { useObservableValue } from './use-observable-value'

const DRAWER_NAMES = ['Outbox', 'Tools'] as const

function StateSwitch({
  label,
  state,
}: {
  label: string
  state: ObservableValue<boolean>
}): JSX.Element {
  const isActive = useObservableValue(state)
  return <PanelButton label={label} isActive={isActive} onPress={() => state.setValue(!isActive)} />
}

export function ControlPanel({ onRelaunch }: { onRelaunch: () => void }): JSX.Element {
  const [openDrawerName, setOpenDrawerName] = useState<(typeof DRAWER_NAMES)[number] | null>(null)
  return (
    <View
      role="toolbar"
      aria-label="Dev panel"
      style={[panelStyles.panel, { paddingTop: initialWindowMetrics?.insets.top }]}
    >
      <View style={panelStyles.bar}>
        <StateSwitch label="Lock" state={guidedMode.state} />
        <StateSwitch label="Network" state={connectivity.state} />
        <StateSwitch label="Focus" state={appFocus.state} />
        {DRAWER_NAMES.map((drawerName) => (
          <PanelButton
            key={drawerName}
            label={drawerName}
            isActive={drawerName === openDrawerName}
            onPress={() => setOpenDrawerName(drawerName === openDrawerName ? null : drawerName)}
          />
        ))}
      </View>
      <ScrollView style={panelStyles.drawer}>
        {openDrawerName === 'Outbox' && <OutboxDrawer />}
        {openDrawerName === 'Tools' && <ToolsDrawer onRelaunch={onRelaunch} />}
      </ScrollView>
    </View>
  )
}
