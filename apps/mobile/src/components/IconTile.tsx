import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, sizes, useToneColors, type Tone } from '../theme'
import type { IconComponent } from './icon-component'

interface IconTileProps {
  icon: IconComponent
  tone?: Tone
  size?: number
}

export function IconTile({
  icon: Icon,
  tone = 'primary',
  size = sizes.iconTile,
}: IconTileProps): JSX.Element {
  const { color, backgroundColor } = useToneColors(tone)
  const borderRadius = (radii.tile * size) / sizes.iconTile
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      <Icon color={color} size={size / 2} />
    </View>
  )
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } })
