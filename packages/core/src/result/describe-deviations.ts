import type { DeviationKind } from '../class-test'
import { formatResultDuration, formatResultTime } from './format-time'
import type { TestResult } from './types'

export interface DeviationDescription {
  kind: DeviationKind
  /** For example "09:14:47". */
  time: string
  /** For example "Came back after 42 seconds". */
  description: string
}

const DESCRIPTIONS: Record<DeviationKind, string> = {
  appLeft: 'Left the app',
  resumed: 'Came back',
  lockOff: 'The lock was turned off',
  timeUp: 'Time ran out',
}

export function describeDeviations(result: TestResult): DeviationDescription[] {
  let leftAt: number | undefined
  return result.deviations.map(({ kind, occurredAt }) => {
    if (kind === 'appLeft') leftAt = occurredAt
    const suffix =
      kind === 'resumed' && leftAt !== undefined && occurredAt >= leftAt
        ? ` after ${formatResultDuration(occurredAt - leftAt)}`
        : ''
    const time = formatResultTime(occurredAt, result.utcOffsetMin)
    return { kind, time, description: DESCRIPTIONS[kind] + suffix }
  })
}
