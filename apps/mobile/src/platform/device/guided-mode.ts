import { Platform } from 'react-native'

import { guidedModeModule } from '../../../modules/guided-mode'
import type { GuidedMode } from '../guided-mode'

export const deviceGuidedMode: GuidedMode = {
  lockKind: Platform.OS === 'ios' ? 'guidedAccess' : 'screenPinning',
  isActive: () => guidedModeModule.isActive(),
  onChange(listener) {
    const subscription = guidedModeModule.addListener('onChange', (event) => {
      listener(event.isActive)
    })
    return () => subscription.remove()
  },
  async requestLock() {
    await guidedModeModule.requestLock?.()
  },
}
