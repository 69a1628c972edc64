import type { FieldErrorCode } from '@tallyword/core'

/** For a field whose one message covers every kind of error. */
export function createErrorMessages(message: string): Record<FieldErrorCode, string> {
  return { empty: message, invalid: message, tooLong: message }
}
