import type { AppFocus } from '../../src/platform/app-focus'
import type { Connectivity } from '../../src/platform/connectivity'
import type { GuidedMode } from '../../src/platform/guided-mode'
import { createObservableValue, type ObservableValue } from './observable-value'

/** A test or the dev panel switches the fake with `state.setValue`. */
type Switchable<Capability> = Capability & { state: ObservableValue<boolean> }

export function createFakeGuidedMode(lockKind: GuidedMode['lockKind']): Switchable<GuidedMode> {
  const state = createObservableValue(false)
  return {
    state,
    lockKind,
    isActive: async () => state.getValue(),
    onChange: state.subscribe,
    requestLock: async () => state.setValue(true),
  }
}

export function createFakeConnectivity(): Switchable<Connectivity> {
  const state = createObservableValue(true)
  return { state, isOnline: async () => state.getValue(), onChange: state.subscribe }
}

export function createFakeAppFocus(): Switchable<AppFocus> {
  const state = createObservableValue(true)
  return { state, onChange: state.subscribe }
}
