import type { Unsubscribe } from './subscription'

export interface Connectivity {
  /** Resolves to true while the connection state is unknown. */
  isOnline: () => Promise<boolean>
  onChange: (listener: (isOnline: boolean) => void) => Unsubscribe
}
