import type { JSX } from 'react'
import { Pressable, Text } from 'react-native'

import { panelStyles } from './panel-styles'

interface PanelButtonProps {
  label: string
  onPress: () => void
  /** Makes the button a switch. */
  isActive?: boolean
}

export function PanelButton({ label, onPress, isActive }: PanelButtonProps): JSX.Element {
  return (
    <Pressable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-checked={isActive}
      onPress={onPress}
      style={[panelStyles.button, isActive && panelStyles.activeButton]}
    >
      <Text style={[panelStyles.text, isActive && panelStyles.activeText]}>{label}</Text>
    </Pressable>
  )
}
