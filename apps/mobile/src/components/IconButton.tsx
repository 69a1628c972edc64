import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton as PaperIconButton } from 'react-native-paper'

import { radii, sizes, TONES, useColors, type Tone } from '../theme'
import type { IconComponent } from './icon-component'

interface IconButtonProps {
  icon: IconComponent
  label: string
  onPress: () => void
  /** Gives the button a tinted background. */
  tone?: Tone
}

export function IconButton({ icon: Icon, label, onPress, tone }: IconButtonProps): JSX.Element {
  const colors = useColors()
  const iconColor = colors[tone ? TONES[tone].foreground : 'onSurface']
  return (
    <PaperIconButton
      accessibilityLabel={label}
      icon={() => <Icon color={iconColor} size={22} />}
      containerColor={tone && colors[TONES[tone].background]}
      onPress={() => onPress()}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: 0,
    borderRadius: radii.tile,
  },
})
