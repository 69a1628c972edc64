import type { DeliveryErrorCode } from '@tallyword/core'

/** Whether only saving the sending account can resolve `errorCode`. */
export function isAccountError(
  errorCode: DeliveryErrorCode | null,
): errorCode is 'noAccount' | 'loginRefused' {
  return errorCode === 'noAccount' || errorCode === 'loginRefused'
}
