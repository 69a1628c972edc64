import type { Clock } from '../../src/platform/clock'
import {
  createFakeAppFocus,
  createFakeConnectivity,
  createFakeGuidedMode,
} from '../../test/fakes/device-state'

export const appFocus = createFakeAppFocus()
export const connectivity = createFakeConnectivity()
export const guidedMode = createFakeGuidedMode('guidedAccess')

export const clock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => Math.round(performance.timeOrigin + performance.now()),
  getUtcOffsetMin: () => -new Date().getTimezoneOffset(),
}
