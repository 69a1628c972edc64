import type { Unsubscribe } from '../../src/platform/subscription'

export interface ObservableValue<Value> {
  getValue: () => Value
  /** Notifies the listeners only if `value` differs from the current value. */
  setValue: (value: Value) => void
  subscribe: (listener: (value: Value) => void) => Unsubscribe
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const listeners = new Set<(value: Value) => void>()
  let currentValue = initialValue
  return {
    getValue: () => currentValue,
    setValue: (value) => {
      if (value === currentValue) return
      currentValue = value
      for (const listener of [...listeners]) listener(value)
    },
    subscribe: (listener) => {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    },
  }
}
