import type { AttemptState } from '../class-test'

/** Why a result was not sent: a cause on the device, or the code of an `SmtpError`. */
export type DeliveryErrorCode =
  | 'offline'
  | 'noAccount'
  | 'deviceError'
  | 'connectionFailed'
  | 'tlsFailed'
  | 'connectionLost'
  | 'timeout'
  | 'unsupportedServer'
  | 'serverBusy'
  | 'loginRefused'
  | 'senderRefused'
  | 'recipientRefused'
  | 'messageRefused'

export interface DeliveryStatus {
  /** `finished` until the outcome of the first send is known. */
  state: Exclude<AttemptState, 'running'>
  /** The number of failed sends that were due. It selects the next retry delay. */
  failureCount: number
  /** Set only in the state `queued`. */
  nextRetryAt: number | null
  errorCode: DeliveryErrorCode | null
}

const FIRST_RETRY_DELAYS_MS = [30_000, 120_000]
const MAX_RETRY_DELAY_MS = 600_000
const RETRY_PERIOD_MS = 24 * 60 * 60 * 1000

/** Waiting does not resolve these. */
const PERMANENT_ERROR_CODES: readonly DeliveryErrorCode[] = [
  'noAccount',
  'loginRefused',
  'senderRefused',
  'recipientRefused',
  'messageRefused',
]

/** Returns 0 if an automatic send is due, and null if none will follow. */
export function getRetryDelayMs(status: DeliveryStatus, now: number): number | null {
  if (status.state === 'finished') return 0
  if (status.nextRetryAt === null) return null
  const delayMs = status.nextRetryAt - now
  // A longer delay than any that is scheduled means that the clock was set back.
  return delayMs > MAX_RETRY_DELAY_MS ? 0 : Math.max(0, delayMs)
}

/** Returns the status after a send. `errorCode` is null if the server accepted the message. */
export function applySendOutcome(
  delivery: DeliveryStatus & { finishedAt: number },
  errorCode: DeliveryErrorCode | null,
  now: number,
): DeliveryStatus {
  const { state, failureCount, nextRetryAt } = delivery
  const deadline = delivery.finishedAt + RETRY_PERIOD_MS

  if (errorCode === null) return { state: 'sent', failureCount, nextRetryAt: null, errorCode }
  if (state === 'failed' || now >= deadline) {
    return { state: 'failed', failureCount, nextRetryAt: null, errorCode }
  }
  // An extra send (reconnect, foreground, "Try now") must not postpone the scheduled one.
  if (getRetryDelayMs(delivery, now) !== 0) return { state, failureCount, nextRetryAt, errorCode }

  const delayMs = FIRST_RETRY_DELAYS_MS[failureCount] ?? MAX_RETRY_DELAY_MS
  return {
    state: 'queued',
    failureCount: failureCount + 1,
    nextRetryAt: Math.min(now + delayMs, deadline),
    errorCode,
  }
}

/** Whether to offer the mail app and the share sheet. Both reveal the answers. */
export function canHandOverResult({ state, errorCode }: DeliveryStatus): boolean {
  return state === 'failed' || (errorCode !== null && PERMANENT_ERROR_CODES.includes(errorCode))
}
