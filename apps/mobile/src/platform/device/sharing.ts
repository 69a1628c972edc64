import { shareAsync } from 'expo-sharing'
import { Dimensions, Share } from 'react-native'

import type { Sharing } from '../sharing'
import { writeCacheFile } from './cache-file'

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text })
  },
  async shareFile(file) {
    // On an iPad the share sheet is a popover. Share.share centres its own; this one needs a point.
    const { width, height } = Dimensions.get('window')
    const anchor = { x: width / 2, y: height / 2 }
    await shareAsync(writeCacheFile(file), { mimeType: file.mimeType, anchor })
  },
}
