import { guidedModeModule } from '../../../modules/guided-mode'
import type { Clock } from '../clock'

export const deviceClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => guidedModeModule.getMonotonicTimeMs(),
  getUtcOffsetMin: () => -new Date().getTimezoneOffset(),
}
