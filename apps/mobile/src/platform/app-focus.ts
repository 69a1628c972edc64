import type { Unsubscribe } from './subscription'

export interface AppFocus {
  /** Calls `listener` once for each loss of focus and once for each return. */
  onChange: (listener: (isFocused: boolean) => void) => Unsubscribe
}
