import CheckCheck from 'lucide-react-native/icons/check-check'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { ZoomInRotate } from 'react-native-reanimated'

import { IconTile } from '../../../components/IconTile'
import { durationsMs } from '../../../theme'

const ZOOM_IN = ZoomInRotate.duration(durationsMs.long)

export function CelebrationTile(): JSX.Element {
  return (
    <Animated.View entering={ZOOM_IN}>
      <View style={styles.tilted}>
        <IconTile icon={CheckCheck} tone="success" size={144} />
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({ tilted: { transform: [{ rotate: '-6deg' }] } })
