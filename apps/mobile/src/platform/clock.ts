export interface Clock {
  /** Unix time in milliseconds. The user can set it back. */
  getWallTimeMs: () => number
  /** Milliseconds since boot, sleep included. It decreases only at a reboot. */
  getMonotonicTimeMs: () => number
  /** The device's current offset east of UTC. */
  getUtcOffsetMin: () => number
}
