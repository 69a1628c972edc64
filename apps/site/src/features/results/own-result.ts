import type { TestResult } from '@tallyword/core'

import type { CheckedEmail } from './types'

/** Returns the result that `email` proves for the student and test it names, if it proves one. */
export function getOwnResult(email: CheckedEmail): TestResult | null {
  return email.verdict === 'unchanged' || email.verdict === 'changed' ? email.result : null
}
