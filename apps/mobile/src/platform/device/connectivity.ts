import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'

import type { Connectivity } from '../connectivity'
import { skipRepeatedValues } from './skip-repeated-values'

export function createDeviceConnectivity(): Connectivity {
  // By default, netinfo polls a Google address on iOS. Only isConnected is read here.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    // fetch() returns the cached state, which iOS does not update in the background.
    isOnline: async () => isOnlineState(await NetInfo.refresh()),
    onChange(listener) {
      const reportChange = skipRepeatedValues(listener, { initialValue: true })
      return NetInfo.addEventListener((state) => reportChange(isOnlineState(state)))
    },
  }
}

function isOnlineState(state: NetInfoState): boolean {
  return state.isConnected !== false
}
